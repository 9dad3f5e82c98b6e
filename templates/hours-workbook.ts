import { calculateLineCents } from '@/domain/money';
import { t } from '@/locales/i18n';
import type { TimeEntry } from '@/types/records';

import {
  createDateCell,
  createEuroCell,
  createIntegerCell,
  createQuantityCell,
  createTextCell,
  writeWorkbook,
  type Cell,
} from './workbook';

export interface HoursRow extends Pick<
  TimeEntry,
  | 'date'
  | 'category'
  | 'start'
  | 'end'
  | 'breakMinutes'
  | 'quantityHundredths'
  | 'unit'
  | 'priceCents'
  | 'description'
> {
  /** `null` on a non-billable entry, as is `templateName`. */
  clientName: string | null;
  templateName: string | null;
  invoiceNumber: string | null;
}

function getClientOrCategory({ clientName, category }: HoursRow): string {
  return category ? t(`documents.hours.category.${category}`) : (clientName ?? '');
}

function createEntryRow(row: HoursRow): (Cell | null)[] {
  const isBillable = row.category === null;
  return [
    createDateCell(row.date),
    createTextCell(getClientOrCategory(row)),
    createTextCell(row.templateName),
    createTextCell(row.start),
    createTextCell(row.end),
    row.breakMinutes > 0 ? createIntegerCell(row.breakMinutes) : null,
    createQuantityCell(row.quantityHundredths),
    createTextCell(t(`units.singular.${row.unit}`)),
    isBillable ? createEuroCell(row.priceCents) : null,
    isBillable ? createEuroCell(calculateLineCents(row.quantityHundredths, row.priceCents)) : null,
    createTextCell(row.description),
    createTextCell(row.invoiceNumber),
  ];
}

function createTotalRow(label: string, rows: HoursRow[]): (Cell | null)[] {
  const totalHundredths = rows.reduce((sum, row) => sum + row.quantityHundredths, 0);
  return [createTextCell(label), createQuantityCell(totalHundredths)];
}

/** Kilometres, days and pieces do not count as hours. */
function createTotalRows(rows: readonly HoursRow[]): (Cell | null)[][] {
  const hourRows = rows.filter((row) => row.unit === 'hour');
  const billableRows = hourRows.filter((row) => row.category === null);
  const nonBillableRows = hourRows.filter((row) => row.category !== null);
  return [
    createTotalRow(t('documents.hours.billable'), billableRows),
    createTotalRow(t('documents.hours.nonBillable'), nonBillableRows),
    createTotalRow(t('documents.unitTotal.hour'), hourRows),
  ];
}

/** One sheet with `rows` in the given order, and one with the totals of hours. */
export function buildHoursWorkbook(rows: readonly HoursRow[]): Uint8Array {
  return writeWorkbook([
    {
      name: t('documents.hours.title'),
      headers: [
        t('documents.column.date'),
        t('documents.column.clientOrCategory'),
        t('documents.column.template'),
        t('documents.column.start'),
        t('documents.column.end'),
        t('documents.column.breakMinutes'),
        t('documents.column.quantity'),
        t('documents.column.unit'),
        t('documents.column.price'),
        t('documents.column.amountExcl'),
        t('documents.column.description'),
        t('documents.type.invoice'),
      ],
      rows: rows.map(createEntryRow),
    },
    {
      name: t('documents.hours.totals'),
      headers: [t('documents.column.type'), t('documents.hours.title')],
      rows: createTotalRows(rows),
    },
  ]);
}
