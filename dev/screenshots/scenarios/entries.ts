import type { Scenario, ScenarioContext } from '@/dev/screenshots/scenario';

async function pickValue(context: ScenarioContext, field: RegExp, value: string): Promise<void> {
  await context.tap(field);
  await context.page.getByTestId('date-time-picker').fill(value);
  await context.tap('Klaar');
}

async function setNow({ page }: ScenarioContext, now: string): Promise<void> {
  await page.evaluate((timestamp) => window.notuurDev.clock.setNow(timestamp), now);
  await page.waitForTimeout(1100);
}

export const scenarios: Scenario[] = [
  { name: 'entries-list', database: 'sample', isMainScreen: true },
  {
    name: 'entries-first-use',
    database: 'empty',
    async run({ tap, capture }) {
      await tap('Overslaan');
      await capture('empty');
      await tap('Uren schrijven');
      await tap('Opslaan');
      await capture('invalid');
    },
  },
  {
    name: 'entries-filter',
    database: 'sample',
    async run({ tap, capture, scrollToEnd, executeSql }) {
      await tap('Atelier Schelde');
      await capture('invoiced');
      await executeSql(`update entries set deleted = 1 where unit = 'day'`);
      await capture('empty');
      await tap('Alle klanten');
      await scrollToEnd();
      await scrollToEnd();
      await capture('older-weeks');
    },
  },
  {
    name: 'entries-long-names',
    database: 'sample',
    isMainScreen: true,
    async run({ capture, executeSql }) {
      await executeSql(`update clients set name = name || ' voor Maatschappelijke Ondersteuning'`);
      await executeSql(`update entries set price_cents = 9999999 where unit = 'km'`);
      await capture();
    },
  },
  {
    name: 'entries-editor',
    database: 'sample',
    url: '/entry/new',
    isMainScreen: true,
    async run(context) {
      const { tap, fill, capture } = context;
      await fill('Omschrijving', 'Afdeling Berkenhof');
      await context.page.getByLabel('Omschrijving').blur();
      await capture('range');
      await tap(/^Pauze/);
      await capture('break');
      await tap('Klaar');
      await tap('Aantal uren');
      await fill('Gewerkte uren', '7,5');
      await capture('quantity');
    },
  },
  {
    name: 'entries-editor-questions',
    database: 'sample',
    url: '/entry/new',
    async run(context) {
      const { tap, capture } = context;
      await pickValue(context, /^Datum/, '2027-03-11');
      await capture('overlap');
      await pickValue(context, /^Datum/, '2027-03-27');
      await capture('clock-change-notice');
      await tap('Opslaan');
      await capture('clock-change');
      await tap('Annuleren');
      await pickValue(context, /^Eind/, '22:00');
      await tap('Opslaan');
      await capture('full-day');
      await tap('Tijden aanpassen');
      await pickValue(context, /^Eind/, '22:15');
      await capture('break-too-long');
    },
  },
  {
    name: 'entries-existing',
    database: 'sample',
    async run({ tap, capture }) {
      await tap(/Kilometers.*10-03-2027$/);
      await capture('open');
      await tap('Verwijderen');
      await capture('deleted');
    },
  },
  {
    name: 'entries-linked',
    database: 'sample',
    async run({ capture, navigate, executeSql }) {
      for (const status of ['concept', 'invoiced']) {
        const [entry] = await executeSql(
          `select id from entries where status = '${status}' and mode = 'range' order by date desc`,
        );
        await navigate(`/entry/${String(entry?.id)}`);
        await capture(status);
      }
    },
  },
  {
    name: 'entries-no-templates',
    database: 'sample',
    url: '/entry/new',
    async run({ capture, executeSql }) {
      await executeSql('update templates set deleted = 1');
      await capture();
    },
  },
  { name: 'entries-non-billable', database: 'sample', url: '/entry/non-billable' },
  { name: 'entries-not-found', database: 'sample', url: '/entry/unknown' },
  {
    name: 'entries-repeat',
    database: 'sample',
    isMainScreen: true,
    async run({ tap, capture }) {
      await tap('Uren herhalen');
      await capture('suggestions');
      await tap(/^Kies dagen voor Zorggroep/);
      for (const day of ['ma 15', 'di 16', 'do 18']) await tap(`${day}-03-2027`);
      await capture('days');
      await tap('Schrijf voor 3 dagen');
      await capture('done');
    },
  },
  {
    name: 'entries-timer',
    database: 'sample',
    now: '2027-03-12T08:05:00Z',
    isMainScreen: true,
    async run(context) {
      const { tap, capture } = context;
      await tap('Timer starten');
      await tap('Timer stoppen');
      await capture('too-short');
      await tap('Laat doorlopen');
      await setNow(context, '2027-03-12T10:47:21Z');
      await capture('running');
      await tap('Timer stoppen');
      await capture('stopped');
      await tap('Sluiten');
      await setNow(context, '2027-03-13T11:20:00Z');
      await tap('Timer stoppen');
      await capture('end-needed');
    },
  },
  {
    name: 'entries-hours-criterion',
    database: 'sample',
    url: '/hours-criterion',
    isMainScreen: true,
    async run({ tap, capture, scrollToEnd }) {
      await capture();
      await tap('2026');
      await capture('past-year');
      await scrollToEnd();
      await capture('months');
    },
  },
];
