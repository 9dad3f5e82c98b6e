import { buf as updateCrc32 } from 'crc-32';

import { MAX_BACKUP_BYTES } from '@/domain/limits';
import type { IsoTimestamp } from '@/types/records';

import {
  BACKUP_FORMAT,
  BACKUP_VERSION,
  BackupError,
  MAX_BACKUP_LINE_BYTES,
  type BackupHeader,
  type BackupItem,
  type BackupTrailer,
} from './format';
import { parseBackupItem } from './parse-item';

/** Yields the file's lines. It throws a `BackupError` where a restore would refuse the file. */
export function* encodeBackup(
  createdAt: IsoTimestamp,
  items: Iterable<BackupItem>,
): Generator<Uint8Array> {
  const encoder = new TextEncoder();
  let byteCount = 0;
  let checksum = 0;
  let itemCount = 0;

  function encodeLine(value: BackupHeader | BackupItem | BackupTrailer): Uint8Array {
    const line = encoder.encode(`${JSON.stringify(value)}\n`);
    byteCount += line.length;
    if (byteCount > MAX_BACKUP_BYTES || line.length > MAX_BACKUP_LINE_BYTES) {
      throw new BackupError('tooLarge', `byteCount ${byteCount} exceeds a backup's limits.`);
    }
    checksum = updateCrc32(line, checksum);
    return line;
  }

  yield encodeLine({ format: BACKUP_FORMAT, version: BACKUP_VERSION, createdAt });
  for (const item of items) {
    yield encodeLine(parseBackupItem(item));
    itemCount += 1;
  }
  yield encodeLine({ type: 'end', itemCount, crc32: checksum >>> 0 });
}
