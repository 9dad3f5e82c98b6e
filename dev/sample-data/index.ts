import { getClient } from '@/db/clients';
import { getProfile } from '@/db/profile';
import { runTransaction } from '@/db/transaction';
import { addDays, getToday, getWeekStart } from '@/domain/dates';
import { setPaidOn } from '@/services/invoices/invoice-state';
import type { WriteContext } from '@/types/dependencies';
import type { Client, IsoDate, Template } from '@/types/records';

import { addClient, addConcept, addEntry, addInvoice, addProfile, addTemplate } from './builders';
import { BELGIAN_CLIENT } from './records';

/** Fixed, so that a script can open a sample client by its route. */
const SAMPLE_CLIENT_IDS = {
  studio: '5a000000-0000-4000-8000-000000000001',
  careGroup: '5a000000-0000-4000-8000-000000000002',
  belgian: '5a000000-0000-4000-8000-000000000003',
};

const HISTORY_WEEK_COUNT = 60;
const BILLING_INTERVAL_WEEKS = 4;
const TASKS = ['Analyse klantportaal', 'Workshop op locatie', 'Uitwerking advies'];

interface SampleBusiness {
  studio: Client;
  careGroup: Client;
  belgian: Client;
  mileage: Template;
}

function addBusiness(context: WriteContext): SampleBusiness {
  if (!getProfile(context.database)) addProfile(context);
  const studio = addClient(
    context,
    { id: SAMPLE_CLIENT_IDS.studio, contact: 'Crediteuren', defaultReference: 'PO-4471' },
    { priceCents: 8500 },
  );
  const careGroup = addClient(
    context,
    {
      id: SAMPLE_CLIENT_IDS.careGroup,
      name: 'Zorggroep De Linde',
      email: 'administratie@delinde.example',
      street: 'Lindelaan 40',
      postcode: '3818 GN',
      city: 'Amersfoort',
      kvk: '11223344',
      lineGrouping: 'grouped',
    },
    { name: 'Nachtdienst', priceCents: 5250 },
  );
  addTemplate(context, careGroup, { name: 'Dagdienst', priceCents: 4500 });
  const belgian = addClient(
    context,
    { ...BELGIAN_CLIENT, id: SAMPLE_CLIENT_IDS.belgian, paymentTermDays: 30 },
    { name: 'Training', unit: 'day', priceCents: 95_000, vatRate: 0 },
  );
  const mileage = addTemplate(context, studio, { name: 'Kilometers', unit: 'km', priceCents: 23 });
  return { studio, careGroup, belgian, mileage };
}

function addWorkWeek(
  context: WriteContext,
  { studio, careGroup, mileage }: SampleBusiness,
  monday: IsoDate,
  weekIndex: number,
): void {
  const today = getToday(context.clock.getNow());
  const description = TASKS[weekIndex % TASKS.length];
  const nightShift = { mode: 'range', start: '22:00', end: '06:30', breakMinutes: 30 } as const;
  const plan = [
    { dayOffset: 0, client: studio, fields: { description } },
    { dayOffset: 1, client: null, fields: { quantityHundredths: 200 } },
    { dayOffset: 2, client: studio, fields: { quantityHundredths: 750 - (weekIndex % 4) * 100 } },
    { dayOffset: 2, client: studio, fields: { templateId: mileage.id, quantityHundredths: 6400 } },
    {
      dayOffset: 3,
      client: careGroup,
      fields: { ...nightShift, description: 'Afdeling Berkenhof' },
    },
  ];
  for (const { dayOffset, client, fields } of plan) {
    const date = addDays(monday, dayOffset);
    if (date <= today) addEntry(context, client, { ...fields, date });
  }
}

/** Adds three clients with over a year of hours and invoices, up to today. Idempotent. */
export function loadSampleData(context: WriteContext): void {
  if (getClient(context.database, SAMPLE_CLIENT_IDS.studio)) return;
  const thisMonday = getWeekStart(getToday(context.clock.getNow()));

  runTransaction(context.database, () => {
    const business = addBusiness(context);
    for (let weeksAgo = HISTORY_WEEK_COUNT; weeksAgo >= 0; weeksAgo -= 1) {
      const monday = addDays(thisMonday, -7 * weeksAgo);
      const friday = addDays(monday, 4);
      addWorkWeek(context, business, monday, weeksAgo);

      const billedClients = [];
      if (weeksAgo % BILLING_INTERVAL_WEEKS === 2) billedClients.push(business.studio);
      if (weeksAgo % BILLING_INTERVAL_WEEKS === 3) billedClients.push(business.careGroup);
      if (weeksAgo % 20 === 9) {
        addEntry(context, business.belgian, { date: friday, quantityHundredths: 100 });
        billedClients.push(business.belgian);
      }
      for (const client of billedClients) {
        const invoice = addInvoice(context, client, { invoiceDate: friday });
        if (weeksAgo > 3) setPaidOn(context, invoice.id, addDays(friday, 12));
      }
      if (weeksAgo === 2) addConcept(context, business.careGroup, { invoiceDate: friday });
    }
  });
}
