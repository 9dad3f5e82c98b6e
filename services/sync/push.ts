import { getErrorStatus } from '@/api/errors';
import { pushChanges } from '@/api/sync';
import { listCounters } from '@/db/counters';
import { countPushableChanges } from '@/db/pending-changes';
import { getSetting } from '@/db/settings';
import { assertSessionActive, writeInSession } from '@/services/account/session';
import type { TypedRecord } from '@/types/sync-record';

import { uploadLogos } from './logos';
import { readPushBatch } from './push-batch';
import { applyPushResults, type PushResult } from './push-results';
import { storeServerState } from './server-state';
import type { SyncRun } from './sync-run';

const TOO_LARGE_RESULT: PushResult = { outcome: 'rejected', code: 'request_too_large', attr: null };

function listBatchLogoHashes(batch: TypedRecord[]): string[] {
  return batch
    .map(({ record }) => ('logoHash' in record ? record.logoHash : null))
    .filter((hash) => hash !== null);
}

async function pushBatch(run: SyncRun, batch: TypedRecord[]): Promise<void> {
  const { database, connection } = run;
  // Logos go first, so that a device that pulls a record can also download its logo.
  await uploadLogos(run, listBatchLogoHashes(batch));
  assertSessionActive(run);

  try {
    const response = await pushChanges(connection, {
      checkpoint: getSetting(database, 'syncCheckpoint'),
      records: batch,
      counters: listCounters(database),
    });
    writeInSession(run, () => {
      applyPushResults(database, batch, response.results);
      storeServerState(database, response);
    });
  } catch (error) {
    if (getErrorStatus(error) !== 413) throw error;
    await splitBatch(run, batch);
  }
}

/** A proxy may accept less than the server does, and that must not block the queue. */
async function splitBatch(run: SyncRun, batch: TypedRecord[]): Promise<void> {
  if (batch.length === 1) {
    writeInSession(run, () => applyPushResults(run.database, batch, [TOO_LARGE_RESULT]));
    return;
  }
  const middleIndex = Math.ceil(batch.length / 2);
  await pushBatch(run, batch.slice(0, middleIndex));
  await pushBatch(run, batch.slice(middleIndex));
}

/** Pushes until the queue holds only refused changes. */
export async function pushQueue(run: SyncRun): Promise<void> {
  const { database, onProgress } = run;
  assertSessionActive(run);
  const totalCount = countPushableChanges(database);
  let recordCount = 0;

  for (let batch = readPushBatch(database); batch.length > 0; batch = readPushBatch(database)) {
    if (batch.length < totalCount && recordCount < totalCount) {
      onProgress({ direction: 'push', recordCount, totalCount });
    }
    await pushBatch(run, batch);
    assertSessionActive(run);
    recordCount += batch.length;
  }
}
