// __tests__/fixtures holds the files of each released version. Every later version must open them.

import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { sql } from 'drizzle-orm';

import { listItems } from '@/__tests__/support/backup';
import { createTestDependencies, type TestDependencies } from '@/__tests__/support/dependencies';
import { getEntryStatus } from '@/db/entries';
import { migrateDatabase } from '@/db/migrate';
import { openMemoryDatabase } from '@/dev/stand-ins/database';
import { createPickedFile } from '@/dev/stand-ins/file-store';
import { getAccountState } from '@/services/account/account-state';
import { restoreBackup } from '@/services/backup/restore-backup';
import { printInvoice } from '@/services/invoices/invoice-files';
import { readPushBatch } from '@/services/sync/push-batch';
import type { Database } from '@/types/database';

const FIXTURES_DIRECTORY = join(__dirname, '..', 'fixtures');

function listSchemaObjects(database: Database) {
  return database.all(sql`select name, sql from sqlite_schema order by name`);
}

describe.each(readdirSync(FIXTURES_DIRECTORY))('version %s', (version) => {
  const readFixture = (name: string) => readFileSync(join(FIXTURES_DIRECTORY, version, name));

  /** Reads the backup's lines without the app's decoder, leaving out the header and the trailer. */
  function readExpectedItems() {
    const lines = readFixture('backup.notuur').toString().trimEnd().split('\n');
    return lines.slice(1, -1).map((line) => JSON.parse(line));
  }

  async function openDatabaseFixture(): Promise<TestDependencies> {
    const database = await openMemoryDatabase(readFixture('device.db'));
    await migrateDatabase(database);
    return { ...(await createTestDependencies()), database };
  }

  async function restoreBackupFixture() {
    const dependencies = await createTestDependencies();
    await restoreBackup(
      dependencies,
      createPickedFile('backup.notuur', readFixture('backup.notuur')),
    );
    return dependencies;
  }

  test('the database migrates to the schema of a new installation', async () => {
    const { database } = await openDatabaseFixture();
    const { database: newDatabase } = await createTestDependencies();

    expect(listSchemaObjects(database)).toEqual(listSchemaObjects(newDatabase));
  });

  test('the database keeps every record', async () => {
    expect(listItems(await openDatabaseFixture())).toMatchObject(readExpectedItems());
  });

  test('the database keeps its sign-in', async () => {
    const { database } = await openDatabaseFixture();

    expect(getAccountState(database).status).toBe('signedIn');
  });

  test('the database keeps its pending changes', async () => {
    const { database } = await openDatabaseFixture();

    const types = readPushBatch(database).map(({ type }) => type);

    expect(types).toEqual(['entry', 'entry', 'concept', 'timer']);
  });

  test('the backup restores every record, with a new updatedAt', async () => {
    const expectedItems = readExpectedItems().map(({ type, record: { updatedAt, ...record } }) => ({
      type,
      record,
    }));

    expect(listItems(await restoreBackupFixture())).toMatchObject(expectedItems);
  });

  describe.each([
    ['database', openDatabaseFixture],
    ['backup', restoreBackupFixture],
  ])('from the %s', (_source, openFixture) => {
    test('each entry has its status', async () => {
      const dependencies = await openFixture();

      const statuses = listItems(dependencies).flatMap(({ type, record }) =>
        type === 'entry' && !record.deleted ? getEntryStatus(dependencies.database, record.id) : [],
      );

      expect(statuses.sort().join()).toBe('concept,invoiced,invoiced,invoiced,nonBillable,open');
    });

    test.each(['2027-0001', '2027-0002', '2027-0003'])('%s reshares unchanged', async (number) => {
      const dependencies = await openFixture();
      const invoices = listItems(dependencies).flatMap(({ type, record }) =>
        type === 'invoice' ? record : [],
      );

      await printInvoice(
        dependencies,
        invoices.find((invoice) => invoice.number === number)!,
      );

      expect(dependencies.printer.printedDocuments[0]?.html).toBe(
        readFixture(`${number}.html`).toString(),
      );
    });
  });
});
