import { getYear } from '@/domain/dates';
import { calculateLineCents } from '@/domain/money';
import { formatInvoiceNumber } from '@/domain/numbering';
import { calculateVatBreakdown } from '@/domain/vat';
import type { InvoiceContent } from '@/types/invoice';
import type { IsoDate } from '@/types/records';

interface CreditNoteSources {
  invoice: InvoiceContent & { id: string };
  date: IsoDate;
  sequence: number;
  logoHash: string | null;
}

/** A credit note names the invoice that it corrects (art. 34f Wet OB) and cancels it exactly. */
export function buildCreditNoteContent(sources: CreditNoteSources): InvoiceContent {
  const { invoice, date, sequence, logoHash } = sources;
  const year = getYear(date);
  const lines = invoice.lines.map((line) => ({
    ...line,
    quantityHundredths: -line.quantityHundredths,
    lineExclCents: calculateLineCents(-line.quantityHundredths, line.priceCents),
    entries: [],
  }));

  return {
    clientId: invoice.clientId,
    year,
    sequence,
    number: formatInvoiceNumber(year, sequence),
    previousNumber: null,
    invoiceDate: date,
    dueDate: date,
    creditOfId: invoice.id,
    creditOfNumber: invoice.number,
    creditOfDate: invoice.invoiceDate,
    profileSnapshot: invoice.profileSnapshot,
    clientSnapshot: invoice.clientSnapshot,
    reference: invoice.reference,
    note: '',
    zeroRateReason: invoice.zeroRateReason,
    reverseChargeRate: invoice.reverseChargeRate,
    lineGrouping: 'perEntry',
    lines,
    logoHash,
    ...calculateVatBreakdown(lines),
  };
}
