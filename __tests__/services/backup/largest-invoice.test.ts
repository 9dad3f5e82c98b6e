import { createBackupFile } from '@/__tests__/support/backup';
import { createTestDependencies } from '@/__tests__/support/dependencies';
import { addClient, addInvoice, addProfile, buildEntry } from '@/__tests__/support/factories';
import { getInvoice } from '@/db/invoices';
import { MAX_DESCRIPTION_LENGTH, MAX_INVOICE_LINE_COUNT } from '@/domain/limits';
import { restoreBackup } from '@/services/backup/restore-backup';
import { saveRecords } from '@/services/save-records';

const TIMEOUT_MS = 120_000;

test(
  'the largest invoice survives a backup and a restore',
  async () => {
    const source = await createTestDependencies();
    addProfile(source);
    const client = addClient(source);
    // These characters grow most in HTML, JSON and UTF-8.
    const description = '"€'.repeat(MAX_DESCRIPTION_LENGTH / 2);
    const entries = Array.from({ length: MAX_INVOICE_LINE_COUNT }, () =>
      buildEntry(source, client, { description }),
    );
    saveRecords(source, 'entry', entries);
    const invoice = addInvoice(source, client);
    const device = await createTestDependencies();

    await restoreBackup(device, await createBackupFile(source));

    expect(getInvoice(device.database, invoice.id)).toEqual(invoice);
  },
  TIMEOUT_MS,
);
