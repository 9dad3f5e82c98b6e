import { strToU8 } from 'fflate';

import { getClient } from '@/db/clients';
import { getProfile } from '@/db/profile';
import { writeExport } from '@/services/write-export';
import { getInvoiceFileName } from '@/templates/file-names';
import { renderInvoiceUbl } from '@/templates/invoice-ubl';
import { findMissingUblFields, type UblField } from '@/templates/ubl/missing-fields';
import type { Database } from '@/types/database';
import type { Dependencies } from '@/types/dependencies';
import type { InvoiceContent } from '@/types/invoice';

/**
 * An e-invoice needs identifiers that the PDF may do without. The snapshots are frozen, so those
 * that they lack come from the current client and profile.
 */
export function fillMissingIdentifiers(
  database: Database,
  invoice: InvoiceContent,
): InvoiceContent {
  const { clientSnapshot, profileSnapshot } = invoice;
  const client = getClient(database, invoice.clientId) ?? clientSnapshot;
  const profile = getProfile(database) ?? profileSnapshot;
  return {
    ...invoice,
    clientSnapshot: {
      ...clientSnapshot,
      kvk: clientSnapshot.kvk || client.kvk,
      vatId: clientSnapshot.vatId || client.vatId,
    },
    profileSnapshot: { ...profileSnapshot, vatId: profileSnapshot.vatId || profile.vatId },
  };
}

/** Returns the fields that the e-invoice lacks. It is shared only if there are none. */
export async function shareInvoiceUbl(
  { database, files, shareSheet }: Pick<Dependencies, 'database' | 'files' | 'shareSheet'>,
  invoice: InvoiceContent,
): Promise<UblField[]> {
  const content = fillMissingIdentifiers(database, invoice);
  const missingFields = findMissingUblFields(content);
  if (missingFields.length > 0) return missingFields;

  const file = { name: getInvoiceFileName(content, 'xml'), mimeType: 'application/xml' };
  await shareSheet.shareFile(writeExport(files, file, strToU8(renderInvoiceUbl(content))));
  return [];
}
