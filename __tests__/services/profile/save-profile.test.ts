import { sql } from 'drizzle-orm';

import { createTestDependencies, type TestDependencies } from '@/__tests__/support/dependencies';
import {
  addClient,
  addConcept,
  addEntry,
  addInvoice,
  addProfile,
  addTemplate,
  buildManualLine,
} from '@/__tests__/support/factories';
import { getProfile } from '@/db/profile';
import { getRecord } from '@/db/records';
import { listTemplates } from '@/db/templates';
import { profileFormSchema, toProfileFormValues } from '@/domain/schemas/profile-form';
import { saveProfile } from '@/services/profile/save-profile';
import type { Client, VatStatus } from '@/types/records';

let context: TestDependencies;

beforeEach(async () => {
  context = await createTestDependencies();
});

function changeStatus(vatStatus: VatStatus, { shouldRerate = true } = {}) {
  const values = { ...toProfileFormValues(getProfile(context.database)), vatStatus };
  saveProfile(context, profileFormSchema.parse(values), { shouldRerate });
}

function listTemplateRates(client: Client) {
  return listTemplates(context.database, client.id).map((template) => template.vatRate);
}

test('keeps the logo, which the form does not hold', () => {
  const logoHash = 'a'.repeat(64);
  addProfile(context, { logoHash });

  changeStatus('standard');

  expect(getProfile(context.database)?.logoHash).toBe(logoHash);
});

describe('from the standard status to the KOR', () => {
  let client: Client;

  beforeEach(() => {
    addProfile(context);
    client = addClient(context);
  });

  test('sets templates of every rate to 0%', () => {
    addTemplate(context, client, { vatRate: 9 });

    changeStatus('smallBusiness');

    expect(listTemplateRates(client)).toEqual([0, 0]);
  });

  test('sets an open entry to 0%', () => {
    const entry = addEntry(context, client);

    changeStatus('smallBusiness');

    expect(getRecord(context.database, 'entry', entry.id)?.vatRate).toBe(0);
  });

  test("sets a concept's chosen rates and manual lines to 0%", () => {
    const entries = [{ entryId: addEntry(context, client).id, vatRate: 9 as const }];
    const { id } = addConcept(context, client, {
      entries,
      manualLines: [buildManualLine(context)],
    });

    changeStatus('smallBusiness');

    expect(getRecord(context.database, 'concept', id)).toMatchObject({
      entries: [{ vatRate: 0 }],
      manualLines: [{ vatRate: 0 }],
    });
  });

  test('leaves a sent invoice and its entries unchanged', () => {
    const entry = addEntry(context, client);
    const invoice = addInvoice(context, client);

    changeStatus('smallBusiness');

    expect(getRecord(context.database, 'invoice', invoice.id)).toEqual(invoice);
    expect(getRecord(context.database, 'entry', entry.id)).toEqual(entry);
  });

  test('keeps the rates without shouldRerate', () => {
    changeStatus('smallBusiness', { shouldRerate: false });

    expect(listTemplateRates(client)).toEqual([21]);
  });

  test('rolls back the profile and the templates when an entry cannot be written', () => {
    addEntry(context, client);
    context.database.run(
      sql`create trigger fail before update on entries begin select raise(abort, 'full'); end`,
    );

    expect(() => changeStatus('smallBusiness')).toThrow();

    expect(getProfile(context.database)?.vatStatus).toBe('standard');
    expect(listTemplateRates(client)).toEqual([21]);
  });
});

describe('from the KOR to the standard status', () => {
  beforeEach(() => {
    addProfile(context, { vatStatus: 'smallBusiness' });
  });

  test('sets 0% to 21% in templates, entries and concepts', () => {
    const client = addClient(context, {}, { vatRate: 0 });
    const entry = addEntry(context, client);
    const manualLines = [buildManualLine(context, { vatRate: 0 })];
    const concept = addConcept(context, client, { manualLines });

    changeStatus('standard');

    expect(listTemplateRates(client)).toEqual([21]);
    expect(getRecord(context.database, 'entry', entry.id)?.vatRate).toBe(21);
    expect(getRecord(context.database, 'concept', concept.id)?.manualLines[0]?.vatRate).toBe(21);
  });

  test('keeps a rate of 9%', () => {
    const client = addClient(context, {}, { vatRate: 9 });

    changeStatus('standard');

    expect(listTemplateRates(client)).toEqual([9]);
  });

  test.each([
    ['a business abroad', { country: 'BE', vatId: 'BE0123456749' }],
    ['an exempt client', { isVatExempt: true }],
  ])('keeps 0%% for %s', (_, fields) => {
    const client = addClient(context, fields, { vatRate: 0 });

    changeStatus('standard');

    expect(listTemplateRates(client)).toEqual([0]);
  });

  test.each([true, false])("clears a concept's KOR reason (shouldRerate: %s)", (shouldRerate) => {
    const { id } = addConcept(context, addClient(context), { zeroRateReason: 'smallBusiness' });

    changeStatus('standard', { shouldRerate });

    expect(getRecord(context.database, 'concept', id)?.zeroRateReason).toBeNull();
  });

  test('keeps a reason that does not depend on the status', () => {
    const client = addClient(context, { country: 'US' });
    const { id } = addConcept(context, client, { zeroRateReason: 'outsideEu' });

    changeStatus('standard');

    expect(getRecord(context.database, 'concept', id)?.zeroRateReason).toBe('outsideEu');
  });
});
