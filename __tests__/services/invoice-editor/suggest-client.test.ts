import { createTestDependencies } from '@/__tests__/support/dependencies';
import {
  addClient,
  addConcept,
  addEntry,
  addInvoice,
  addProfile,
} from '@/__tests__/support/factories';
import { suggestClient } from '@/services/invoice-editor/initial-draft';
import { updateRecord } from '@/services/save-records';

async function createTwoClients() {
  const context = await createTestDependencies();
  addProfile(context);
  return {
    context,
    first: addClient(context, { name: 'Atelier' }),
    second: addClient(context, { name: 'Zorggroep' }),
  };
}

test('prefers the given client over one with open entries', async () => {
  const { context, first, second } = await createTwoClients();
  addEntry(context, first);

  expect(suggestClient(context.database, second.id)?.id).toBe(second.id);
});

test('suggests the client with the most open entries', async () => {
  const { context, first, second } = await createTwoClients();
  [first, second, second].forEach((client) => addEntry(context, client));

  expect(suggestClient(context.database)?.id).toBe(second.id);
});

test('without open entries, suggests the client whose entries are in a concept', async () => {
  const { context, first, second } = await createTwoClients();
  addInvoice(context, first);
  addEntry(context, second);
  addConcept(context, second);

  expect(suggestClient(context.database)?.id).toBe(second.id);
});

test('without unbilled entries, suggests the last invoiced client', async () => {
  const { context, first, second } = await createTwoClients();
  addInvoice(context, first);
  addInvoice(context, second);

  expect(suggestClient(context.database)?.id).toBe(second.id);
});

test('skips an archived client without unbilled entries', async () => {
  const { context, first, second } = await createTwoClients();
  addInvoice(context, first);
  updateRecord(context, 'client', first.id, { archived: true });

  expect(suggestClient(context.database)?.id).toBe(second.id);
});
