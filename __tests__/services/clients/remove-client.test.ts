import { createTestDependencies } from '@/__tests__/support/dependencies';
import {
  addClient,
  addConcept,
  addEntry,
  addInvoice,
  addProfile,
} from '@/__tests__/support/factories';
import { getClient, listClients } from '@/db/clients';
import { listTemplates } from '@/db/templates';
import { removeClient } from '@/services/clients/remove-client';

test('deletes an unused client with its templates', async () => {
  const context = await createTestDependencies();
  const client = addClient(context);
  addEntry(context, client, { deleted: true });

  expect(removeClient(context, client.id)).toBe('deleted');

  expect(listClients(context.database)).toEqual([]);
  expect(listTemplates(context.database, client.id)).toEqual([]);
});

test.each([
  ['an entry', addEntry],
  ['a concept', addConcept],
  ['an invoice', addInvoice],
])('archives a client with %s', async (_, addRecord) => {
  const context = await createTestDependencies();
  addProfile(context);
  const client = addClient(context);
  addRecord(context, client);

  expect(removeClient(context, client.id)).toBe('archived');

  expect(getClient(context.database, client.id)).toMatchObject({ archived: true, deleted: false });
});
