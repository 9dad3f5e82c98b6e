import { utils, write, type CellObject, type WorkSheet } from 'xlsx';

import { formatEuro } from '@/domain/money';
import { sanitizeText } from '@/domain/text';
import type { IsoDate } from '@/types/records';

export const WORKBOOK_MIME_TYPE =
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

export interface Cell {
  content: CellObject;
  /** The number of characters that the formatted value takes. */
  width: number;
}

export interface Sheet {
  name: string;
  headers: string[];
  /** `null` is an empty cell. */
  rows: (Cell | null)[][];
}

const DATE_FORMAT = 'dd\\-mm\\-yyyy';
const EURO_FORMAT = '"€" #,##0.00;\\-"€" #,##0.00';
const DAY_MS = 86_400_000;
const EXCEL_EPOCH_MS = Date.UTC(1899, 11, 30);
const COLUMN_PADDING = 3;
const MAX_COLUMN_WIDTH = 70;

/** A string cell is never evaluated, also when it starts with `=`. */
export function createTextCell(text: string | null): Cell | null {
  if (!text) return null;
  // Excel decodes `_x0041_` as a character unless its first underscore is encoded too.
  const value = sanitizeText(text).replace(/_(?=x[\da-f]{4}_)/gi, '_x005F_');
  return { content: { t: 's', v: value }, width: text.length };
}

export function createEuroCell(cents: number): Cell {
  return { content: { t: 'n', v: cents / 100, z: EURO_FORMAT }, width: formatEuro(cents).length };
}

export function createIntegerCell(value: number): Cell {
  return { content: { t: 'n', v: value, z: '0' }, width: String(value).length };
}

export function createQuantityCell(hundredths: number): Cell {
  const value = hundredths / 100;
  return { content: { t: 'n', v: value, z: '0.00' }, width: value.toFixed(2).length };
}

/** Writes the serial number itself, because xlsx converts a `Date` in the device's zone. */
export function createDateCell(date: IsoDate | null): Cell | null {
  if (date === null) return null;
  const serialNumber = (Date.parse(`${date}T00:00:00Z`) - EXCEL_EPOCH_MS) / DAY_MS;
  return { content: { t: 'n', v: serialNumber, z: DATE_FORMAT }, width: date.length };
}

function buildWorksheet({ headers, rows }: Sheet): WorkSheet {
  const allRows = [headers.map(createTextCell), ...rows];
  const worksheet = utils.aoa_to_sheet(
    allRows.map((row) => row.map((cell) => cell?.content ?? null)),
  );
  worksheet['!cols'] = headers.map((_header, index) => {
    const width = allRows.reduce((maximum, row) => Math.max(maximum, row[index]?.width ?? 0), 0);
    return { wch: Math.min(width + COLUMN_PADDING, MAX_COLUMN_WIDTH) };
  });
  return worksheet;
}

export function writeWorkbook(sheets: Sheet[]): Uint8Array {
  const workbook = utils.book_new();
  for (const sheet of sheets) utils.book_append_sheet(workbook, buildWorksheet(sheet), sheet.name);
  const buffer: ArrayBuffer = write(workbook, {
    type: 'array',
    bookType: 'xlsx',
    bookSST: true,
    compression: true,
  });
  return new Uint8Array(buffer);
}
