import type { Scenario } from '@/dev/screenshots/scenario';

const STUDIO_ID = '5a000000-0000-4000-8000-000000000001';
const LONG_NAME = 'Stichting Samenwerkende Zorginstellingen Noord- en Midden-Limburg';

/** Copies the studio ten times, of which three are archived. */
const COPY_CLIENTS_SQL = `
  insert into clients (id, updated_at, deleted, street, postcode, city, country, name, contact,
    email, kvk, vat_id, payment_term_days, default_reference, line_grouping, is_vat_exempt, archived)
  select 'copy-' || key, updated_at, 0, street, postcode, city, country, value, '', '', '', '', 14,
    '', line_grouping, 0, key > 6
  from clients, json_each('["Bakkerij Het Molentje", "Café De Zwaan", "Drukkerij Inkt", "Fysio West",
    "Gemeente Rijnwoude", "Hotel Duinzicht", "Uitgeverij Kantlijn", "Bureau Vonk", "Theater De Kade",
    "Werkplaats Oost"]')
  where clients.id = '${STUDIO_ID}'`;

export const scenarios: Scenario[] = [
  {
    name: 'clients-without-rate',
    database: 'sample',
    url: '/client/new',
    async run({ fill, tap, capture }) {
      await fill('Naam', 'Café Het Hoekje');
      await fill('Uurtarief', '');
      await tap('Opslaan');
      await capture();
    },
  },
  { name: 'clients-list', database: 'sample', url: '/clients', isMainScreen: true },
  {
    name: 'clients-long-list',
    database: 'sample',
    url: '/clients',
    async run({ executeSql, capture, fill, scrollToEnd }) {
      await executeSql(COPY_CLIENTS_SQL);
      await executeSql(`update clients set name = '${LONG_NAME}' where country = 'BE'`);
      await capture();
      await fill('Zoeken', 'niemand');
      await capture('no-results');
      await fill('Zoeken', '');
      await scrollToEnd();
      await capture('archived');
    },
  },
  {
    name: 'clients-first',
    database: 'empty',
    async run({ tap, fill, capture }) {
      await tap('Overslaan');
      await tap('Klanten');
      await capture('empty');
      await tap('Klant toevoegen');
      await capture('new');
      await fill('E-mail', 'geen adres');
      await tap('Opslaan');
      await capture('invalid');
      await tap('Sjabloon toevoegen');
      await capture('new-template');
    },
  },
  {
    name: 'clients-editor',
    database: 'sample',
    url: '/clients',
    isMainScreen: true,
    async run({ tap, fill, capture, scrollToEnd }) {
      await tap('Studio Noorderlicht');
      await capture();
      await tap('Consultancy');
      await fill('Prijs per uur', '92,50');
      await capture('template');
      await tap('Klaar');
      await scrollToEnd();
      await capture('end');
      await tap('Opslaan');
      await capture('repricing');
    },
  },
  {
    name: 'clients-archive',
    database: 'sample',
    url: '/clients',
    async run({ tap, capture }) {
      await tap('Studio Noorderlicht');
      await tap('Klant archiveren');
      await capture('question');
      await tap('Toch archiveren');
      await capture('list');
      await tap('Studio Noorderlicht');
      await capture('editor');
    },
  },
  {
    name: 'clients-missing-field',
    database: 'sample',
    async run({ executeSql, navigate, capture }) {
      await executeSql(`update clients set street = '', city = '' where id = '${STUDIO_ID}'`);
      await navigate(`/client/${STUDIO_ID}?focus=street`);
      await capture();
    },
  },
  {
    name: 'clients-picker',
    database: 'sample',
    url: '/entry/new',
    async run({ tap, capture }) {
      await tap(/^Klant,/);
      await capture();
    },
  },
  { name: 'clients-not-found', database: 'sample', url: '/client/unknown' },
];
