import { read, utils } from 'xlsx';

/** The text of a document's body, with one space for each run of tags and white space. */
export function getText(html: string) {
  return html
    .slice(html.indexOf('<body>'))
    .replace(/<[^>]*>/g, ' ')
    .replace(/\s+/g, ' ');
}

export function readSheet(bytes: Uint8Array, sheetIndex: number) {
  const workbook = read(bytes, { cellNF: true, cellStyles: true });
  return workbook.Sheets[workbook.SheetNames[sheetIndex]!]!;
}

export function readRows(bytes: Uint8Array, sheetIndex: number) {
  return utils.sheet_to_json<Record<string, unknown>>(readSheet(bytes, sheetIndex));
}
