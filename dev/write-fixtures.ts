import { randomUUID } from 'node:crypto';
import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { drizzle } from 'drizzle-orm/sql-js';
import initSqlJs from 'sql.js';

import { migrateDatabase } from '@/db/migrate';
import { dequeueChanges } from '@/db/pending-changes';
import { listRecordPage } from '@/db/records';
import { addSession } from '@/dev/sample-data/account';
import {
  addClient,
  addConcept,
  addEntry,
  addInvoice,
  addProfile,
  addTemplate,
  buildManualLine,
} from '@/dev/sample-data/builders';
import { SAMPLE_LOGO } from '@/dev/sample-data/records';
import { createSettableClock } from '@/dev/stand-ins/clock';
import { createMemoryFileStore } from '@/dev/stand-ins/file-store';
import { createHtmlPrinter, loadStubFonts } from '@/dev/stand-ins/printer';
import { createRecorders } from '@/dev/stand-ins/recorders';
import { createBackup } from '@/services/backup/create-backup';
import { deleteEntries } from '@/services/entries/save-entry';
import { startTimer } from '@/services/entries/timer';
import { createCreditNote } from '@/services/invoices/credit-invoice';
import { printInvoice } from '@/services/invoices/invoice-files';
import { markReminded, setPaidOn } from '@/services/invoices/invoice-state';
import { saveLogo } from '@/services/pro/logo';
import { saveSetting } from '@/services/save-setting';
import type { WriteContext } from '@/types/dependencies';
import { RECORD_TYPES } from '@/types/sync-record';

const ALL_RECORDS = { afterId: '', limit: Number.MAX_SAFE_INTEGER };

const NIGHT_SHIFT = { mode: 'range', start: '22:00', end: '06:30', breakMinutes: 30 } as const;

function addRecords(context: WriteContext): void {
  const { database, clock } = context;
  addProfile(context);
  saveSetting(database, 'accountProUntil', '2028-01-01T00:00:00.000Z');
  saveLogo(context, SAMPLE_LOGO);
  const cafe = addClient(context, { name: "Café 't Hoekje & Zn." });
  const careGroup = addClient(context, { name: 'Zorggroep De Linde', lineGrouping: 'grouped' });
  const mileage = addTemplate(context, cafe, { name: 'Kilometers', unit: 'km', priceCents: 23 });

  addEntry(context, cafe, { description: 'Menukaart <concept>' });
  addEntry(context, cafe, { templateId: mileage.id, quantityHundredths: 6400 });
  const paidInvoice = addInvoice(context, cafe, {
    manualLines: [buildManualLine(context, { vatRate: 9 })],
  });
  markReminded(context, paidInvoice.id);
  setPaidOn(context, paidInvoice.id, paidInvoice.invoiceDate);
  addEntry(context, careGroup, NIGHT_SHIFT);
  createCreditNote(context, addInvoice(context, careGroup).id);
  addEntry(context, null);
  deleteEntries(context, [addEntry(context, cafe).id]);

  // The records above count as synced, and those below stay pending.
  for (const type of RECORD_TYPES) {
    dequeueChanges(
      database,
      type,
      listRecordPage(database, type, ALL_RECORDS).map(({ id }) => id),
    );
  }
  addEntry(context, cafe);
  addConcept(context, cafe, { manualLines: [buildManualLine(context)] });
  addEntry(context, careGroup);
  startTimer(context, { startedAt: clock.getNow().toISOString(), clientId: cafe.id });
}

/** Writes this version's database, backup and printed invoices for __tests__/db/fixtures.test.ts. */
async function main(): Promise<void> {
  const [version] = process.argv.slice(2);
  if (!version) throw new Error('Usage: npm run fixtures -- VERSION');
  const directory = join('__tests__', 'fixtures', version);
  // This fails if the directory exists: the files of a released version never change.
  mkdirSync(directory);

  const connection = new (await initSqlJs()).Database();
  const files = createMemoryFileStore();
  const context = {
    ...createRecorders(),
    database: drizzle(connection),
    clock: createSettableClock('2027-01-08T09:00:00Z'),
    createId: randomUUID,
    files,
    printer: createHtmlPrinter(files, loadStubFonts),
  };
  await migrateDatabase(context.database);
  await addSession(context);
  addRecords(context);

  for (const invoice of listRecordPage(context.database, 'invoice', ALL_RECORDS)) {
    const printedFile = await printInvoice(context, invoice);
    writeFileSync(join(directory, `${invoice.number}.html`), await files.readBytes(printedFile));
  }
  writeFileSync(
    join(directory, 'backup.notuur'),
    await files.readBytes(await createBackup(context)),
  );
  writeFileSync(join(directory, 'device.db'), connection.export());
}

void main();
