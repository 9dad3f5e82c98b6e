import { getErrorStatus } from '@/api/errors';
import { downloadLogo, uploadLogo } from '@/api/sync';
import { getLogo, listLogoHashes, listUsedLogoHashes, storeLogo } from '@/db/logos';
import { getSetting, setSetting } from '@/db/settings';
import { assertSessionActive, writeInSession } from '@/services/account/session';
import type { Database } from '@/types/database';
import type { Logo } from '@/types/records';

import type { SyncRun } from './sync-run';

type TransferResult = 'stored' | 'rejected';

function recordTransfer(database: Database, hash: string, result: TransferResult): void {
  setSetting(database, 'logoTransfers', {
    ...getSetting(database, 'logoTransfers'),
    [hash]: result,
  });
}

async function tryUpload(run: SyncRun, { hash, base64 }: Logo): Promise<TransferResult> {
  try {
    await uploadLogo(run.connection, hash, { base64 });
    return 'stored';
  } catch (error) {
    const status = getErrorStatus(error);
    if (status === 400 || status === 413) return 'rejected';
    throw error;
  }
}

/** Uploads those of `hashes` that this device has and the server has not answered for. */
export async function uploadLogos(run: SyncRun, hashes: string[]): Promise<void> {
  const { database } = run;
  for (const hash of new Set(hashes)) {
    assertSessionActive(run);
    const logo = getSetting(database, 'logoTransfers')[hash] ? undefined : getLogo(database, hash);
    if (!logo) continue;
    const result = await tryUpload(run, logo);
    writeInSession(run, () => recordTransfer(database, hash, result));
  }
}

/** A logo that the server lacks is requested again on the next run. */
export async function downloadMissingLogos(run: SyncRun): Promise<void> {
  const { database, connection } = run;
  const localHashes = new Set(listLogoHashes(database));
  for (const hash of listUsedLogoHashes(database).filter((used) => !localHashes.has(used))) {
    try {
      const logo = await downloadLogo(connection, hash);
      writeInSession(run, () => {
        storeLogo(database, logo);
        recordTransfer(database, hash, 'stored');
      });
    } catch (error) {
      if (getErrorStatus(error) !== 404) throw error;
    }
  }
}
