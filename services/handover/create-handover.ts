import { getInvoice } from '@/db/invoices';
import { listExportedEntries } from '@/db/period-entries';
import type { Period } from '@/domain/dates';
import type { VatOverview } from '@/domain/vat-overview';
import { t } from '@/locales/i18n';
import { MissingLogoError, printInvoice } from '@/services/invoices/invoice-files';
import { fillMissingIdentifiers } from '@/services/invoices/invoice-ubl';
import { reportProgress } from '@/services/report-progress';
import { getVatOverview, printVatOverview } from '@/services/vat/vat-overview';
import {
  getHoursFileName,
  getInvoiceFileName,
  getVatOverviewFileName,
} from '@/templates/file-names';
import { buildHoursWorkbook } from '@/templates/hours-workbook';
import { renderInvoiceUbl } from '@/templates/invoice-ubl';
import { getInvoiceTitle } from '@/templates/invoice/title';
import { findMissingUblFields, getUblFieldLabel } from '@/templates/ubl/missing-fields';
import { buildVatOverviewWorkbook } from '@/templates/vat-overview-workbook';
import { getPeriodLabel } from '@/templates/vat-overview/labels';
import type { Dependencies } from '@/types/dependencies';
import type { Invoice, InvoiceContent } from '@/types/invoice';
import type { ExportFile, FileStore } from '@/types/platform';
import type { TaskOptions } from '@/types/task';

import { createZipWriter, type ZipWriter } from './zip-writer';

type HandoverContext = Pick<Dependencies, 'database' | 'clock' | 'files' | 'printer'>;

/** A file that could not be made, in the user's words. */
export interface Omission {
  document: string;
  cause: string;
}

export interface Handover {
  file: ExportFile;
  omissions: Omission[];
}

/** Deleting at once keeps one PDF at a time in the cache. */
async function readAndDeleteFile(files: FileStore, file: ExportFile): Promise<Uint8Array> {
  try {
    return await files.readBytes(file);
  } finally {
    files.deleteExport(file);
  }
}

async function addSummaries(
  context: HandoverContext,
  zip: ZipWriter,
  overview: VatOverview,
): Promise<void> {
  const hoursRows = listExportedEntries(context.database, overview.period);
  zip.addBinary(getHoursFileName(overview), buildHoursWorkbook(hoursRows));
  zip.addBinary(getVatOverviewFileName(overview, 'xlsx'), buildVatOverviewWorkbook(overview));
  const pdf = await printVatOverview(context, overview);
  zip.addBinary(pdf.name, await readAndDeleteFile(context.files, pdf));
}

async function addPdf(
  context: HandoverContext,
  zip: ZipWriter,
  invoice: Invoice,
): Promise<Omission[]> {
  try {
    const pdf = await printInvoice(context, invoice);
    zip.addBinary(
      `${t('handover.pdfDirectory')}/${pdf.name}`,
      await readAndDeleteFile(context.files, pdf),
    );
    return [];
  } catch (error) {
    if (!(error instanceof MissingLogoError)) throw error;
    return [{ document: getInvoiceTitle(invoice), cause: t('handover.omissions.missingLogo') }];
  }
}

function addUbl(zip: ZipWriter, invoice: InvoiceContent): Omission[] {
  const missingFields = findMissingUblFields(invoice);
  if (missingFields.length > 0) {
    const cause = t('handover.omissions.missingUblFields', {
      count: missingFields.length,
      fields: missingFields.map(getUblFieldLabel).join(', '),
    });
    return [{ document: getInvoiceTitle(invoice), cause }];
  }
  const path = `${t('handover.ublDirectory')}/${getInvoiceFileName(invoice, 'xml')}`;
  zip.addText(path, renderInvoiceUbl(invoice));
  return [];
}

function formatOmissions(omissions: Omission[]): string {
  const lines = omissions.map(({ document, cause }) => `${document}. ${cause}`);
  return [t('handover.omissions.fileIntroduction'), '', ...lines, ''].join('\r\n');
}

/** Writes the accountant's ZIP for a year or quarter. A failure or a cancellation leaves no file. */
export async function createHandover(
  context: HandoverContext,
  period: Period,
  options: TaskOptions = {},
): Promise<Handover> {
  const { database, clock, files } = context;
  await reportProgress(options, 0);
  const overview = getVatOverview(database, period);
  const name = t('handover.fileName', { period: getPeriodLabel(overview) });
  const output = files.createExport(name, 'application/zip');
  const omissions: Omission[] = [];

  try {
    const zip = createZipWriter(output, clock.getNow());
    await addSummaries(context, zip, overview);
    for (const [index, { id }] of overview.invoices.entries()) {
      await reportProgress(options, (index + 1) / (overview.invoices.length + 1));
      const invoice = getInvoice(database, id);
      if (!invoice) throw new Error(`No invoice has id ${id}.`);
      omissions.push(...(await addPdf(context, zip, invoice)));
      omissions.push(...addUbl(zip, fillMissingIdentifiers(database, invoice)));
    }
    if (omissions.length > 0) {
      zip.addText(t('handover.omissions.fileName'), formatOmissions(omissions));
    }
    await reportProgress(options, 1);
    zip.end();
  } catch (error) {
    output.abort();
    throw error;
  }
  return { file: output.close(), omissions };
}
