import { createTestDependencies } from '@/__tests__/support/dependencies';
import { addEntry } from '@/__tests__/support/factories';
import { getRecord } from '@/db/records';
import { entries } from '@/db/schema';
import { upsertRows } from '@/db/upsert';

test.each(['null', '007', '[1, 2]', '{"a": 1}', 'C:\\pad\\u0041', `"é" 's\n\t😀 ?`])(
  'stores the text %j as it is',
  async (description) => {
    const dependencies = await createTestDependencies();
    const entry = { ...addEntry(dependencies, null), description };

    upsertRows(dependencies.database, entries, [entry]);

    expect(getRecord(dependencies.database, 'entry', entry.id)).toEqual(entry);
  },
);

test('keeps the last of two rows with one id', async () => {
  const dependencies = await createTestDependencies();
  const entry = { ...addEntry(dependencies, null), id: 'new' };

  upsertRows(dependencies.database, entries, [entry, { ...entry, description: 'Laatste' }]);

  expect(getRecord(dependencies.database, 'entry', 'new')?.description).toBe('Laatste');
});
