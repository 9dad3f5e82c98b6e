import { createTestDependencies } from '@/__tests__/support/dependencies';
import { subscribeToCommits } from '@/db/commits';
import { getSetting, setSetting } from '@/db/settings';
import { runTransaction } from '@/db/transaction';

test('a nested transaction rolls back with the outer one', async () => {
  const { database } = await createTestDependencies();

  expect(() =>
    runTransaction(database, () => {
      runTransaction(database, () => setSetting(database, 'theme', 'dark'));
      throw new Error('outer failure');
    }),
  ).toThrow('outer failure');

  expect(getSetting(database, 'theme')).toBe('system');
});

test('listeners are called once for a nested transaction', async () => {
  const { database } = await createTestDependencies();
  const listener = jest.fn();
  subscribeToCommits(database, listener);

  runTransaction(database, () => {
    runTransaction(database, () => setSetting(database, 'theme', 'dark'));
  });

  expect(listener).toHaveBeenCalledTimes(1);
});
