import { createTestDependencies } from '@/__tests__/support/dependencies';
import { subscribeToCommits } from '@/db/commits';
import { getSetting } from '@/db/settings';
import { DatabaseBusyError, deferWhileBusy, runStepwiseTransaction } from '@/db/transaction';
import { saveSetting } from '@/services/save-setting';
import type { Database } from '@/types/database';

function* saveTwoSettings(database: Database) {
  saveSetting(database, 'theme', 'dark');
  yield;
  saveSetting(database, 'hasSeenOnboarding', true);
}

function runSteps(database: Database, pause: () => unknown) {
  return runStepwiseTransaction(
    database,
    saveTwoSettings(database),
    async () => void (await pause()),
  );
}

const failPause = () => Promise.reject(new Error('pause failure'));

test('commits every step', async () => {
  const { database } = await createTestDependencies();

  await runSteps(database, jest.fn());

  expect(getSetting(database, 'theme')).toBe('dark');
  expect(getSetting(database, 'hasSeenOnboarding')).toBe(true);
});

test('a failed step rolls the earlier steps back', async () => {
  const { database } = await createTestDependencies();
  function* failLastStep() {
    yield* saveTwoSettings(database);
    throw new Error('step failure');
  }

  await expect(runStepwiseTransaction(database, failLastStep(), jest.fn())).rejects.toThrow(
    'step failure',
  );

  expect(getSetting(database, 'theme')).toBe('system');
});

test('a failed pause rolls the earlier steps back', async () => {
  const { database } = await createTestDependencies();

  await expect(runSteps(database, failPause)).rejects.toThrow('pause failure');

  expect(getSetting(database, 'theme')).toBe('system');
});

test('refuses another write during a pause', async () => {
  const { database } = await createTestDependencies();

  await runSteps(database, () =>
    expect(() => saveSetting(database, 'theme', 'light')).toThrow(DatabaseBusyError),
  );

  expect(getSetting(database, 'theme')).toBe('dark');
});

test('refuses a second stepwise transaction during a pause', async () => {
  const { database } = await createTestDependencies();

  await runSteps(database, () =>
    expect(runSteps(database, jest.fn())).rejects.toThrow(DatabaseBusyError),
  );

  expect(getSetting(database, 'theme')).toBe('dark');
});

test('a deferred write survives a rollback', async () => {
  const { database } = await createTestDependencies();

  await expect(
    runSteps(database, () => {
      deferWhileBusy(database, () => saveSetting(database, 'theme', 'light'));
      return failPause();
    }),
  ).rejects.toThrow();

  expect(getSetting(database, 'theme')).toBe('light');
});

test('listeners are called once, after a rollback too', async () => {
  const { database } = await createTestDependencies();
  const observedThemes: string[] = [];
  subscribeToCommits(database, () => observedThemes.push(getSetting(database, 'theme')));

  await expect(runSteps(database, failPause)).rejects.toThrow();

  expect(observedThemes).toEqual(['system']);
});
