import { concatBytes } from '@noble/hashes/utils';
import { buf as updateCrc32 } from 'crc-32';

import { MAX_BACKUP_BYTES } from '@/domain/limits';
import type { PickedFile } from '@/types/platform';

import {
  BACKUP_VERSION,
  BackupError,
  headerSchema,
  MAX_BACKUP_LINE_BYTES,
  trailerSchema,
  versionSchema,
  type BackupHeader,
  type BackupItem,
} from './format';
import { parseBackupItem } from './parse-item';

export interface DecodedItem {
  item: BackupItem;
  /** The position in the file after this item. */
  endOffset: number;
}

const NEWLINE = 0x0a;
const CHUNK_BYTES = 256 * 1024;
const MAX_HEADER_BYTES = 1024;

/** Returns `undefined` for a line that is not JSON, which no schema accepts. */
function parseLine(line: Uint8Array): unknown {
  try {
    return JSON.parse(new TextDecoder().decode(line));
  } catch {
    return undefined;
  }
}

/** Yields each complete line, with its newline. */
function* readLines(file: PickedFile): Generator<Uint8Array> {
  let parts: Uint8Array[] = [];
  for (let offset = 0; offset < file.byteCount; offset += CHUNK_BYTES) {
    const chunk = file.readBytes(offset, Math.min(CHUNK_BYTES, file.byteCount - offset));
    let start = 0;
    for (let end = chunk.indexOf(NEWLINE); end !== -1; end = chunk.indexOf(NEWLINE, start)) {
      yield concatBytes(...parts, chunk.subarray(start, end + 1));
      parts = [];
      start = end + 1;
    }
    parts.push(chunk.subarray(start));
    if ((parts.length - 2) * CHUNK_BYTES > MAX_BACKUP_LINE_BYTES) {
      throw new BackupError('damaged', `The line at offset ${offset} exceeds the maximum length.`);
    }
  }
}

/** Refuses an oversized, foreign or newer file without reading beyond its first line. */
export function readBackupHeader(file: PickedFile): BackupHeader {
  if (file.byteCount > MAX_BACKUP_BYTES) {
    throw new BackupError('tooLarge', `byteCount ${file.byteCount} exceeds MAX_BACKUP_BYTES.`);
  }
  const start = file.readBytes(0, Math.min(MAX_HEADER_BYTES, file.byteCount));
  const value = parseLine(start.subarray(0, start.indexOf(NEWLINE) + 1));

  const version = versionSchema.safeParse(value).data?.version;
  if (version === undefined) throw new BackupError('foreign', 'The file has no backup header.');
  if (version > BACKUP_VERSION) {
    throw new BackupError('newerVersion', `version ${version} is above ${BACKUP_VERSION}.`);
  }
  const { data: header } = headerSchema.safeParse(value);
  if (!header) throw new BackupError('damaged', 'The header has no valid createdAt.');
  return header;
}

/**
 * Yields the items of a file whose header `readBackupHeader` accepted. The checksum comes last, so
 * the items can be trusted only once the iteration has ended without a `BackupError`.
 */
export function* decodeBackupItems(file: PickedFile): Generator<DecodedItem> {
  let endOffset = 0;
  let checksum = 0;
  let itemCount = 0;

  for (const line of readLines(file)) {
    const isHeader = endOffset === 0;
    endOffset += line.length;
    const value = parseLine(line);

    const trailer = endOffset === file.byteCount && trailerSchema.safeParse(value).data;
    if (trailer) {
      if (trailer.crc32 === checksum >>> 0 && trailer.itemCount === itemCount) return;
      throw new BackupError('damaged', "The trailer's crc32 or itemCount does not match.");
    }

    checksum = updateCrc32(line, checksum);
    if (isHeader) continue;
    itemCount += 1;
    yield { item: parseBackupItem(value), endOffset };
  }
  throw new BackupError('truncated', `The file ends without a trailer after ${itemCount} items.`);
}
