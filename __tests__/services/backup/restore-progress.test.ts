import { createBackupFile, listItems } from '@/__tests__/support/backup';
import { createTestDependencies } from '@/__tests__/support/dependencies';
import { addClient, addEntry, buildEntry } from '@/__tests__/support/factories';
import { createSyncedDevice, listPushedRecords } from '@/__tests__/support/sync-fixtures';
import { restoreBackup } from '@/services/backup/restore-backup';
import { TaskCancelledError } from '@/services/report-progress';
import { saveRecords } from '@/services/save-records';
import { SyncEngine } from '@/services/sync/sync-engine';
import type { PickedFile } from '@/types/platform';

const ENTRY_COUNT = 400;

let file: PickedFile;

beforeAll(async () => {
  const source = await createTestDependencies();
  const client = addClient(source);
  const description = 'x'.repeat(2000);
  const entries = Array.from({ length: ENTRY_COUNT }, () =>
    buildEntry(source, client, { description }),
  );
  saveRecords(source, 'entry', entries);
  file = await createBackupFile(source);
});

function cancelHalfway() {
  const controller = new AbortController();
  const onProgress = (fraction: number) => fraction > 0.5 && controller.abort();
  return { signal: controller.signal, onProgress };
}

test('reports rising progress', async () => {
  const fractions: number[] = [];

  await restoreBackup(await createTestDependencies(), file, {
    onProgress: (fraction) => fractions.push(fraction),
  });

  expect(fractions.filter((fraction) => fraction > 0.1).length).toBeGreaterThan(2);
  expect(fractions).toEqual([...fractions].sort());
});

test('a cancellation changes nothing', async () => {
  const device = await createTestDependencies();

  await expect(restoreBackup(device, file, cancelHalfway())).rejects.toThrow(TaskCancelledError);

  expect(listItems(device)).toEqual([]);
});

describe('a sync that starts during the restore', () => {
  async function startEngine() {
    const fixture = await createSyncedDevice();
    const phases: string[] = [];
    const engine = new SyncEngine(fixture.device, ({ phase }) => phases.push(phase));
    const stopEngine = engine.start();
    await engine.syncNow();

    async function finishSync() {
      await engine.syncNow();
      stopEngine();
    }
    return { ...fixture, engine, phases, finishSync };
  }

  test('pushes only the earlier edit if the restore is cancelled', async () => {
    const { device, server, client, engine, finishSync } = await startEngine();
    const entry = addEntry(device, client);
    const { signal, onProgress } = cancelHalfway();

    await expect(
      restoreBackup(device, file, {
        signal,
        onProgress(fraction) {
          void engine.syncNow();
          onProgress(fraction);
        },
      }),
    ).rejects.toThrow(TaskCancelledError);
    await finishSync();

    expect(listPushedRecords(server)).toEqual([{ type: 'entry', record: entry }]);
  });

  test('resumes after the commit without a failure', async () => {
    const { device, server, engine, phases, finishSync } = await startEngine();

    await restoreBackup(device, file, { onProgress: () => void engine.syncNow() });
    expect(phases.at(-1)).toBe('syncing');
    await finishSync();

    expect(listPushedRecords(server).filter(({ type }) => type === 'entry')).toHaveLength(
      ENTRY_COUNT,
    );
    expect(phases).not.toContain('failed');
  });
});
