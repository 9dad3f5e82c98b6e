import type { Scenario, ScenarioContext } from '@/dev/screenshots/scenario';

const CARE_GROUP_ID = '5a000000-0000-4000-8000-000000000002';
const BELGIAN_ID = '5a000000-0000-4000-8000-000000000003';

async function openConcept({ executeSql, navigate }: ScenarioContext): Promise<void> {
  const [concept] = await executeSql('select id from concepts where not deleted');
  await navigate(`/concept/${concept?.id}`);
}

async function addManualLine(
  { tap, fill }: ScenarioContext,
  title: string,
  price: string,
): Promise<void> {
  await tap('Regel toevoegen');
  await fill('Omschrijving', title);
  await fill('Prijs per stuk', price);
  await tap('Toevoegen');
}

export const scenarios: Scenario[] = [
  {
    name: 'invoice-editor',
    database: 'sample',
    url: '/invoice/new',
    isMainScreen: true,
    async run({ tap, capture, scrollToEnd }) {
      await capture();
      await scrollToEnd();
      await capture('end');
      await tap('Regel toevoegen');
      await capture('line');
      await tap('Sluiten');
      await tap('Voorbeeld');
      await capture('preview');
    },
  },
  {
    name: 'invoice-editor-lines',
    database: 'sample',
    url: '/invoice/new',
    async run({ tap, fill, capture, scrollToEnd }) {
      await tap(/^Btw 21%/);
      await capture('vat');
      await tap(/^0%, /);
      await tap('Regel toevoegen');
      await tap('Korting');
      await fill('Prijs per stuk', '1,234');
      await tap('Toevoegen');
      await capture('invalid');
      await fill('Omschrijving', 'Korting vaste klant');
      await fill('Prijs per stuk', '50');
      await tap('Toevoegen');
      await scrollToEnd();
      await capture();
      await tap(/^Reden voor 0%, /);
      await capture('zero-rate');
      await tap(/^Btw verlegd, /);
      await tap(/^Opmerking, /);
      await fill('Opmerking', 'Bedankt voor de fijne samenwerking.');
      await capture('texts');
      await tap('Klaar');
      await tap('Sluiten');
      await capture('leave');
    },
  },
  {
    name: 'invoice-editor-number',
    database: 'sample',
    url: '/invoice/new',
    async run({ tap, fill, capture }) {
      await tap(/^Nummer, /);
      await fill('Volgnummer', '2');
      await tap('Klaar');
      await capture('taken');
      await fill('Volgnummer', '31');
      await tap('Klaar');
      await tap('Niets kiezen');
      await tap('Voorbeeld');
      await capture('gap');
    },
  },
  {
    name: 'invoice-editor-concept',
    database: 'sample',
    url: `/invoice/new?clientId=${CARE_GROUP_ID}`,
    async run(context) {
      await context.capture('notice');
      await openConcept(context);
      await context.tap('Concept verwijderen');
      await context.capture('delete');
    },
  },
  {
    name: 'invoice-editor-from-list',
    database: 'sample',
    url: '/invoices',
    async run({ page, tap, capture }) {
      await tap(/Zorggroep De Linde.*Concept/);
      await capture();
      await tap('Voorbeeld');
      await capture('preview');
      await page.evaluate(() =>
        window.notuurDev.resolveNextCall('shareSheet.shareFile', undefined),
      );
      await tap('Verstuur');
      await capture('sent');
    },
  },
  {
    name: 'invoice-editor-long-list',
    database: 'sample',
    async run({ executeSql, navigate, capture }) {
      await executeSql("update entries set status = 'open' where client_id is not null");
      await navigate('/invoice/new');
      await capture();
    },
  },
  {
    name: 'invoice-editor-no-entries',
    database: 'sample',
    url: `/invoice/new?clientId=${BELGIAN_ID}`,
  },
  { name: 'invoice-editor-no-client', database: 'empty', url: '/invoice/new' },
  {
    name: 'invoice-editor-missing-fields',
    database: 'sample',
    url: '/invoice/new',
    async run({ executeSql, tap, capture }) {
      await executeSql("update profiles set iban = '', kvk = ''");
      await capture();
      await tap('Voorbeeld');
      await capture('preview');
    },
  },
  {
    name: 'invoice-editor-unexpected-vat',
    database: 'sample',
    url: '/invoice/new',
    async run({ executeSql, capture }) {
      await executeSql('update clients set is_vat_exempt = 1');
      await capture();
    },
  },
  {
    name: 'invoice-editor-changed',
    database: 'sample',
    url: '/invoice/new',
    async run({ executeSql, tap, capture }) {
      await tap('Voorbeeld');
      await executeSql('update counters set last_sequence = last_sequence + 1');
      await capture();
    },
  },
  {
    name: 'invoice-editor-small-business',
    database: 'sample',
    url: '/invoice/new',
    async run(context) {
      await context.executeSql("update profiles set vat_status = 'smallBusiness'");
      await context.capture();
      await addManualLine(context, 'Projectprijs', '15.000');
      await context.tap('Voorbeeld');
      await context.tap('Verstuur');
      await context.capture('limit');
      await context.tap('Vanaf nu btw rekenen');
      await context.capture('with-vat');
    },
  },
  {
    name: 'invoice-editor-preview-failed',
    database: 'sample',
    url: '/invoice/new',
    async run({ page, tap, capture }) {
      await page.evaluate(() => window.notuurDev.failNextCall('printer.loadFonts'));
      await tap('Voorbeeld');
      await capture();
    },
  },
];
