import { listPushableIds } from '@/db/pending-changes';
import type { Database } from '@/types/database';
import { RECORD_TYPES, type TypedRecord } from '@/types/sync-record';

import { getTypedRecords } from './typed-records';

/** The server takes 500, but reading and acknowledging a batch blocks the UI thread. */
const MAX_BATCH_RECORD_COUNT = 250;
const MAX_BATCH_BYTES = 2 * 1024 * 1024;
const MAX_UTF8_BYTES_PER_CODE_UNIT = 3;

function* readPushableRecords(database: Database): Generator<TypedRecord> {
  for (const type of RECORD_TYPES) {
    const ids = listPushableIds(database, type, MAX_BATCH_RECORD_COUNT);
    if (type === 'invoice' || type === 'concept') {
      // One document can take megabytes, so each is read only once the batch has room for it.
      for (const id of ids) yield* getTypedRecords(database, type, [id]);
    } else if (ids.length > 0) {
      yield* getTypedRecords(database, type, ids);
    }
  }
}

/** Returns the next records to push. A record larger than `MAX_BATCH_BYTES` is pushed alone. */
export function readPushBatch(database: Database): TypedRecord[] {
  const batch: TypedRecord[] = [];
  let maxByteCount = 0;
  for (const typedRecord of readPushableRecords(database)) {
    maxByteCount += JSON.stringify(typedRecord).length * MAX_UTF8_BYTES_PER_CODE_UNIT;
    if (batch.length > 0 && maxByteCount > MAX_BATCH_BYTES) break;
    batch.push(typedRecord);
    if (batch.length === MAX_BATCH_RECORD_COUNT) break;
  }
  return batch;
}
