import type { Scenario, ScenarioContext } from '@/dev/screenshots/scenario';

const ACCOUNT = { accountId: 'account', email: 'sanne@vandalen.example' };

async function storeSetting(context: ScenarioContext, key: string, value: unknown): Promise<void> {
  await context.executeSql(`replace into settings values ('${key}', '${JSON.stringify(value)}')`);
}

/** Stores a changed copy of an invoice, as if another device had sent it. */
async function copyInvoice(context: ScenarioContext, id: string, changes: string): Promise<void> {
  await context.executeSql(`create temp table copy as select * from invoices where id = '${id}'`);
  await context.executeSql(`update copy set sent_at = '2027-03-12T20:00:00.000Z', ${changes}`);
  await context.executeSql('insert into invoices select * from copy');
  await context.executeSql('drop table copy');
}

async function refuseRecord(
  context: ScenarioContext,
  [type, id, refusal]: [string, string, string],
): Promise<void> {
  await context.executeSql(
    `replace into pending_changes values ('${type}', '${id}', '${refusal}')`,
  );
}

/** Binds the records to an account, and returns the latest uncredited invoices that bill entries. */
async function prepareAccount(context: ScenarioContext): Promise<string[]> {
  await storeSetting(context, 'accountBinding', { ...ACCOUNT, isProfileSettled: true });
  const rows = await context.executeSql(`select id from invoices
    where id in (select document_id from entry_links)
      and id not in (select coalesce(credit_of_id, '') from invoices)
    order by number desc limit 4`);
  return rows.map((row) => String(row.id));
}

async function addEveryNotice(context: ScenarioContext): Promise<void> {
  const { executeSql } = context;
  const [refusedId = '', billedId = '', creditedId = '', changedId = ''] =
    await prepareAccount(context);

  await refuseRecord(context, ['invoice', refusedId, 'numberConflict']);
  await executeSql('update concepts set sequence = 1');

  await copyInvoice(context, billedId, "id = 'copy', sequence = 21, number = '2027-0021'");
  await executeSql(`insert into entry_links
    select entry_id, 'copy', 'invoice' from entry_links where document_id = '${billedId}'`);

  for (const sequence of [22, 23]) {
    const changes = `id = 'credit-${sequence}', sequence = ${sequence}, number = '2027-00${sequence}',
      credit_of_id = id, credit_of_number = number, total_cents = -total_cents`;
    await copyInvoice(context, creditedId, changes);
  }

  const [first, second] = await executeSql(
    `select entry_id as id from entry_links where document_id = '${changedId}' limit 2`,
  );
  await executeSql(`update entries set quantity_hundredths = 950 where id = '${first?.id}'`);
  await executeSql(`update entries set deleted = 1 where id = '${second?.id}'`);

  const [client] = await executeSql('select id from clients order by name desc limit 1');
  await refuseRecord(context, ['client', String(client?.id), 'rejected']);
  await storeSetting(context, 'logoTransfers', { hash: 'rejected' });
  await storeSetting(context, 'conflictInvoiceIds', [billedId, creditedId, changedId]);
}

const NOTICE_ROWS = {
  'concept-number': /Een concept heeft een nieuw nummer nodig/,
  'billed-twice': /^Uren staan op twee facturen/,
  'credited-twice': /^Factuur is twee keer gecrediteerd/,
  'entries-changed': /^Gefactureerde uren zijn gewijzigd/,
  'record-rejected': /^Niet gesynchroniseerd/,
  'logo-rejected': /^Logo niet gesynchroniseerd/,
};

export const scenarios: Scenario[] = [
  {
    name: 'sync-notices',
    database: 'sample',
    isMainScreen: true,
    async run(context) {
      const { capture, tap } = context;
      await addEveryNotice(context);
      await capture('banner');
      await tap('Bekijken');
      await capture('list');
      for (const [suffix, row] of Object.entries(NOTICE_ROWS)) {
        await tap(row);
        await capture(suffix);
        await tap('Terug');
      }
      await tap(NOTICE_ROWS['billed-twice']);
      await tap('Laat het zo');
      await capture('dismiss');
    },
  },
  {
    name: 'sync-renumber',
    database: 'sample',
    url: '/invoices',
    isMainScreen: true,
    async run(context) {
      const { page, capture, tap } = context;
      const [invoiceId = ''] = await prepareAccount(context);
      await refuseRecord(context, ['invoice', invoiceId, 'numberConflict']);
      await capture('banner');
      await tap('Bekijken');
      await capture('proposal');
      await page.evaluate(() =>
        window.notuurDev.resolveNextCall('shareSheet.shareFile', undefined),
      );
      await tap('Nummer wijzigen en delen');
      await capture('done');
    },
  },
  {
    name: 'sync-banner',
    database: 'sample',
    async run(context) {
      const session = { ...ACCOUNT, id: 'session', tokenRenewedAt: '2027-03-12T08:00:00.000Z' };
      await prepareAccount(context);
      await storeSetting(context, 'session', { ...session, isExpired: true });
      await context.capture('expired');
      await storeSetting(context, 'session', { ...session, accountId: 'other', isExpired: false });
      await context.capture('choice');
    },
  },
  { name: 'sync-notices-empty', database: 'sample', url: '/sync-notices' },
  { name: 'sync-notice-resolved', database: 'sample', url: '/sync-notice/settled' },
];
