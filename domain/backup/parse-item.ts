import { z } from 'zod';

import { calculateLogoHash } from '@/domain/logo-hash';
import { calculateLineCents } from '@/domain/money';
import { formatInvoiceNumber } from '@/domain/numbering';
import { counterSchema, logoSchema, typedRecordSchema } from '@/domain/schemas/records';
import { calculateVatBreakdown } from '@/domain/vat';
import type { Invoice, VatBreakdown } from '@/types/invoice';
import type { Logo } from '@/types/records';

import { BackupError, type BackupItem } from './format';

const itemSchema: z.ZodType<BackupItem> = z.union([
  typedRecordSchema,
  z.object({ type: z.literal('counter'), record: counterSchema }),
  z.object({ type: z.literal('logo'), record: logoSchema }),
]);

function listAmounts(breakdown: VatBreakdown): number[] {
  return [
    breakdown.totalExclCents,
    breakdown.totalVatCents,
    breakdown.totalCents,
    ...breakdown.vatGroups.flatMap((group) => [group.vatRate, group.baseCents, group.vatCents]),
  ];
}

function isInvoiceConsistent(invoice: Invoice): boolean {
  const { lines } = invoice;
  return (
    invoice.number === formatInvoiceNumber(invoice.year, invoice.sequence) &&
    lines.length > 0 &&
    lines.every(
      (line) => line.lineExclCents === calculateLineCents(line.quantityHundredths, line.priceCents),
    ) &&
    listAmounts(invoice).join() === listAmounts(calculateVatBreakdown(lines)).join()
  );
}

function isLogoIntact({ base64, hash }: Logo): boolean {
  return base64.length % 4 === 0 && calculateLogoHash(base64) === hash;
}

/** Both the writer and the reader call this, so no backup is written that would be refused. */
export function parseBackupItem(value: unknown): BackupItem {
  const { data: item, error } = itemSchema.safeParse(value);
  if (!item) throw new BackupError('damaged', `Invalid item: ${z.prettifyError(error)}`);

  if (item.type === 'invoice' && !isInvoiceConsistent(item.record)) {
    throw new BackupError('damaged', `Invoice ${item.record.id} has a wrong number or total.`);
  }
  if (item.type === 'logo' && !isLogoIntact(item.record)) {
    throw new BackupError('damaged', `Logo ${item.record.hash} does not match its hash.`);
  }
  return item;
}
