import { AMERICAN_CLIENT, BELGIAN_CLIENT } from '@/dev/sample-data/records';
import { addDays } from '@/domain/dates';
import type { InvoiceContent } from '@/types/invoice';

import { buildSampleCreditNote, buildSampleInvoice, type SampleInvoiceFields } from './builders';

const MILEAGE = { templateName: 'Kilometers', unit: 'km', priceCents: 23 } as const;
const WORKBOOKS = {
  title: 'Werkboeken',
  quantityHundredths: 800,
  priceCents: 2450,
  vatRate: 9,
} as const;
const NIGHT_SHIFT = { templateName: 'Nachtdienst', start: '22:00', end: '06:30', priceCents: 5250 };
const DAY_SHIFT = { templateName: 'Dagdienst', start: '07:00', end: '15:30', priceCents: 4500 };

const LONG_DESCRIPTIONS = [
  'Coördinatie van de reünie in café ’t Hoekje, met crème brûlée voor Zoë en François',
  'Geïntegreerde analyse van de financiële gegevensstromen tussen het klantportaal, de planning en de administratie, inclusief twee gesprekken met Şeyma Öztürk en Łukasz Wójcik en een schriftelijke terugkoppeling aan de directie',
  'Arbeidsongeschiktheidsverzekeringsmaatschappijenvergelijkingsrapportage bijgewerkt',
  'Overleg met R&D\nActiepunten <intern> verwerkt',
];

const CONSULTANCY: SampleInvoiceFields = {
  client: { contact: 'crediteurenadministratie' },
  reference: 'PO-4471',
  entries: [
    { quantityHundredths: 600, description: 'Analyse klantportaal' },
    { date: '2026-03-10', quantityHundredths: 750, description: 'Workshop op locatie' },
    {
      ...MILEAGE,
      date: '2026-03-10',
      quantityHundredths: 6400,
      description: 'Van en naar de workshop',
    },
  ],
  manualLines: [WORKBOOKS],
};

function buildLongInvoice(): InvoiceContent {
  return buildSampleInvoice({
    sequence: 20,
    invoiceDate: '2026-05-04',
    dueDate: '2026-05-18',
    profile: { tradeName: 'Zoë Çelik Coöperatief Advies' },
    client: { name: 'Stichting Financiële Educatie Curaçao & België', contact: 'Renée van Rhijn' },
    entries: Array.from({ length: 120 }, (_, index) => ({
      date: addDays('2026-01-02', index),
      quantityHundredths: 200 + (index % 9) * 75,
      description: LONG_DESCRIPTIONS[index % LONG_DESCRIPTIONS.length],
    })),
    note: 'Hartelijk dank voor de prettige samenwerking.\nVragen over deze factuur? Bel of mail gerust.',
  });
}

function buildGroupedInvoice(): InvoiceContent {
  return buildSampleInvoice({
    sequence: 30,
    invoiceDate: '2026-07-31',
    dueDate: '2026-08-14',
    client: { name: 'Zorggroep De Linde', lineGrouping: 'grouped' },
    entries: Array.from({ length: 12 }, (_, index) => ({
      ...(index % 3 === 0 ? DAY_SHIFT : NIGHT_SHIFT),
      date: addDays('2026-07-01', index * 2),
      breakMinutes: 30,
      vatRate: 0,
      description: index % 2 === 0 ? 'Afdeling Berkenhof' : '',
    })),
    zeroRateReason: 'exempt',
  });
}

/** The sample invoices and credit note, by file name without extension. */
export function buildSampleInvoices(logoHash: string): Record<string, InvoiceContent> {
  const invoice = buildSampleInvoice(CONSULTANCY);
  return {
    invoice,
    'credit-note': buildSampleCreditNote(invoice),
    'invoice-long': buildLongInvoice(),
    'invoice-grouped': buildGroupedInvoice(),
    'invoice-reverse-charge': buildSampleInvoice({
      sequence: 9,
      invoiceDate: '2026-03-27',
      dueDate: '2026-04-26',
      client: BELGIAN_CLIENT,
      entries: [
        { vatRate: 0, description: 'Training gebruikersonderzoek' },
        { vatRate: 0, date: '2026-03-06', description: 'Begeleiding van de eerste interviews' },
      ],
    }),
    'invoice-small-business': buildSampleInvoice({
      profile: { tradeName: 'Fotografie Noor', vatStatus: 'smallBusiness' },
      entries: [{ templateName: 'Portretsessie', quantityHundredths: 300, vatRate: 0 }],
    }),
    'invoice-outside-eu': buildSampleInvoice({
      sequence: 10,
      invoiceDate: '2026-04-02',
      dueDate: '2026-05-02',
      client: AMERICAN_CLIENT,
      entries: [{ vatRate: 0, description: 'Ontwerpreview op afstand' }],
    }),
    'invoice-logo': buildSampleInvoice({
      ...CONSULTANCY,
      sequence: 40,
      invoiceDate: '2026-10-02',
      dueDate: '2026-10-16',
      profile: { email: 'post@vandalen.example' },
      manualLines: [WORKBOOKS, { title: 'Korting vaste klant', priceCents: -5000 }],
      logoHash,
    }),
  };
}
