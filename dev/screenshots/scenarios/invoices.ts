import type { Scenario, ScenarioContext } from '@/dev/screenshots/scenario';

const OVERDUE_ROW = /Zorggroep De Linde.*dagen te laat/;
const SAMPLE = { database: 'sample', url: '/invoices' } as const;

/** Opens the route of the latest invoice that matches the SQL `condition`. */
async function openInvoice(context: ScenarioContext, condition: string, path = ''): Promise<void> {
  const [invoice] = await context.executeSql(
    `select id from invoices where ${condition} order by year desc, sequence desc limit 1`,
  );
  await context.navigate(`/invoice/${String(invoice?.id)}${path}`);
}

/** Copies the latest invoice under the next number. Sent invoices refuse an update. */
async function copyInvoice({ executeSql }: ScenarioContext, assignments: string): Promise<void> {
  await executeSql(
    'create temp table copies as select * from invoices order by year desc, sequence desc limit 1',
  );
  await executeSql(`update copies set id = 'copy', sequence = sequence + 1,
    number = printf('%d-%04d', year, sequence + 1), ${assignments}`);
  await executeSql('insert into invoices select * from copies');
}

export const scenarios: Scenario[] = [
  { ...SAMPLE, name: 'invoices-list', isMainScreen: true },
  {
    ...SAMPLE,
    name: 'invoices-filter',
    async run({ page, tap, capture, executeSql }) {
      await page.getByRole('button', { name: '2026', exact: true }).click();
      await capture('year');
      await tap('Onbetaald');
      await capture('outstanding');
      await executeSql("update invoices set paid_on = '2027-03-12' where paid_on is null");
      await capture('settled');
    },
  },
  {
    name: 'invoices-empty',
    database: 'empty',
    async run({ tap, navigate, capture }) {
      await tap('Overslaan');
      await navigate('/invoices');
      await capture();
      await navigate('/invoice/unknown');
      await capture('not-found');
    },
  },
  {
    ...SAMPLE,
    name: 'invoices-detail',
    isMainScreen: true,
    async run({ tap, capture, scrollToEnd }) {
      await tap(OVERDUE_ROW);
      await capture('overdue');
      await scrollToEnd();
      await capture('end');
    },
  },
  {
    ...SAMPLE,
    name: 'invoices-payment',
    async run({ tap, capture }) {
      await tap(/Studio Noorderlicht.*Verstuurd/);
      await tap('Markeer betaald');
      await capture('date');
      await tap('Klaar');
      await capture('paid');
      await tap(/^Alle \d+ regels/);
      await capture('lines');
    },
  },
  {
    ...SAMPLE,
    name: 'invoices-document',
    async run(context) {
      const { page, tap, capture } = context;
      await openInvoice(context, "zero_rate_reason = 'reverseCharge'");
      await capture('reverse-charge');
      await tap('Bekijken');
      await capture('view');
      await page.evaluate(() => window.notuurDev.failNextCall('printer.printToPdf'));
      await tap('Opnieuw delen');
      await capture('share-failed');
    },
  },
  {
    ...SAMPLE,
    name: 'invoices-credit',
    async run({ page, tap, capture }) {
      await tap(OVERDUE_ROW);
      await tap('Bewerken');
      await capture('locked');
      await tap('Creditnota maken');
      await capture('preview');
      await page.evaluate(() =>
        window.notuurDev.resolveNextCall('shareSheet.shareFile', undefined),
      );
      await tap('Verstuur creditnota');
      await page.getByText('Opnieuw factureren').waitFor();
      await capture('credited');
      await tap(/Heft deze factuur op/);
      await capture('note');
      await tap(/De gecrediteerde factuur/);
      await tap('Opnieuw factureren');
      await capture('rebill');
      await tap('Maak concept');
      await capture('concept');
    },
  },
  {
    ...SAMPLE,
    name: 'invoices-credit-changed',
    async run(context) {
      await openInvoice(context, 'paid_on is null', '/credit-note');
      await context.page.getByText('Verstuur creditnota').waitFor();
      await context.executeSql('update counters set last_sequence = last_sequence + 1');
      await context.capture();
    },
  },
  {
    ...SAMPLE,
    name: 'invoices-reminder',
    async run({ page, tap, capture }) {
      await tap(OVERDUE_ROW);
      await tap('Herinnering sturen');
      await capture('form');
      await page.evaluate(() => window.notuurDev.resolveNextCall('mailer.composeMail', 'unknown'));
      await tap('Open in mail-app');
      await capture('confirm');
      await tap('Ja, verstuurd');
      await capture('sent');
      await page.evaluate(() => window.notuurDev.resolveNextCall('mailer.isAvailable', false));
      await tap('Herinnering sturen');
      await capture('no-mail-app');
    },
  },
  {
    ...SAMPLE,
    name: 'invoices-unusual',
    async run(context) {
      const { tap, capture, executeSql } = context;
      await copyInvoice(
        context,
        `previous_number = number, logo_hash = 'unsynced', total_cents = 999999999,
        client_snapshot = json_set(client_snapshot, '$.kvk', '', '$.name',
          'Coöperatieve Vereniging voor Thuiszorg en Maatschappelijke Dienstverlening U.A.')`,
      );
      await executeSql("update clients set kvk = ''");
      await capture('list');
      await tap(/^Coöperatieve Vereniging.*Verstuurd/);
      await capture('detail');
      await tap('Deel als e-factuur (UBL)');
      await capture('ubl-missing');
      await tap('Invullen');
      await capture('ubl-field');
    },
  },
];
