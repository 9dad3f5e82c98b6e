import { listCounters } from '@/db/counters';
import { listInvoicesInPeriod } from '@/db/invoices';
import { getProfileOrEmpty } from '@/db/profile';
import type { Period } from '@/domain/dates';
import { calculateVatOverview, type VatOverview } from '@/domain/vat-overview';
import { buildStandaloneHtml } from '@/services/invoices/invoice-files';
import { writeExport } from '@/services/write-export';
import { getVatOverviewFileName } from '@/templates/file-names';
import { renderVatOverviewHtml } from '@/templates/vat-overview-html';
import { buildVatOverviewWorkbook } from '@/templates/vat-overview-workbook';
import { WORKBOOK_MIME_TYPE } from '@/templates/workbook';
import type { Database } from '@/types/database';
import type { Dependencies } from '@/types/dependencies';
import type { ExportFile } from '@/types/platform';

export type OverviewFormat = 'pdf' | 'xlsx';

export function getVatOverview(database: Database, period: Period): VatOverview {
  return calculateVatOverview(listInvoicesInPeriod(database, period), period);
}

/** Returns the years in which a number was issued, latest first. */
export function listInvoiceYears(database: Database): number[] {
  return listCounters(database).map((counter) => counter.year);
}

export async function printVatOverview(
  context: Pick<Dependencies, 'database' | 'printer'>,
  overview: VatOverview,
): Promise<ExportFile> {
  const html = renderVatOverviewHtml(overview, getProfileOrEmpty(context.database));
  return context.printer.printToPdf(
    await buildStandaloneHtml(context, { html, logoHash: null }),
    getVatOverviewFileName(overview, 'pdf'),
  );
}

export async function shareVatOverview(
  context: Pick<Dependencies, 'database' | 'printer' | 'files' | 'shareSheet'>,
  overview: VatOverview,
  format: OverviewFormat,
): Promise<void> {
  const file =
    format === 'pdf'
      ? await printVatOverview(context, overview)
      : writeExport(
          context.files,
          { name: getVatOverviewFileName(overview, 'xlsx'), mimeType: WORKBOOK_MIME_TYPE },
          buildVatOverviewWorkbook(overview),
        );
  await context.shareSheet.shareFile(file);
}
