import { concatBytes } from '@noble/hashes/utils';
import { str as updateCrc32 } from 'crc-32';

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
  type BackupTrailer,
} from './format';
import { parseBackupItem } from './parse-item';

interface DecodedItem {
  item: BackupItem;
  /** The position in the file after this item. */
  endOffset: number;
}

interface Line {
  text: string;
  /** The position in the file after this line. */
  endOffset: number;
}

const TRAILER_PREFIX = '{"type":"end"';
const NEWLINE = 0x0a;
const CHUNK_BYTES = 256 * 1024;
const MAX_HEADER_BYTES = 1024;

/** Drops what a text editor may add: a byte order mark and the CR of a CRLF. */
function decodeLine(bytes: Uint8Array): string {
  return new TextDecoder().decode(bytes).trim();
}

/** Returns `undefined` for a line that is not JSON, which no schema accepts. */
function parseLine(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** Yields each line, and lastly the text after the final newline. */
function* readLines(file: PickedFile): Generator<Line> {
  let parts: Uint8Array[] = [];
  for (let offset = 0; offset < file.byteCount; offset += CHUNK_BYTES) {
    const chunk = file.readBytes(offset, Math.min(CHUNK_BYTES, file.byteCount - offset));
    let start = 0;
    for (let end = chunk.indexOf(NEWLINE); end !== -1; end = chunk.indexOf(NEWLINE, start)) {
      const text = decodeLine(concatBytes(...parts, chunk.subarray(start, end)));
      parts = [];
      start = end + 1;
      yield { text, endOffset: offset + start };
    }
    parts.push(chunk.subarray(start));
    if ((parts.length - 2) * CHUNK_BYTES > MAX_BACKUP_LINE_BYTES) {
      throw new BackupError('damaged', `The line at offset ${offset} exceeds the maximum length.`);
    }
  }
  yield { text: decodeLine(concatBytes(...parts)), endOffset: file.byteCount };
}

/** Refuses an oversized, foreign or newer file without reading beyond its first line. */
export function readBackupHeader(file: PickedFile): BackupHeader {
  if (file.byteCount > MAX_BACKUP_BYTES) {
    throw new BackupError('tooLarge', `byteCount ${file.byteCount} exceeds MAX_BACKUP_BYTES.`);
  }
  const start = file.readBytes(0, Math.min(MAX_HEADER_BYTES, file.byteCount));
  const value = parseLine(decodeLine(start.subarray(0, start.indexOf(NEWLINE) + 1)));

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
  let checksum = 0;
  let itemCount = 0;
  let hasHeader = false;
  let trailer: BackupTrailer | undefined;

  for (const { text, endOffset } of readLines(file)) {
    if (text === '') continue;
    if (trailer) throw new BackupError('damaged', 'The file has content after its trailer.');
    const value = parseLine(text);
    // A last line that is not JSON was cut off.
    if (value === undefined && endOffset === file.byteCount) break;

    if (text.startsWith(TRAILER_PREFIX)) trailer = trailerSchema.safeParse(value).data;
    if (trailer) continue;

    checksum = updateCrc32(`${text}\n`, checksum);
    if (hasHeader) {
      itemCount += 1;
      yield { item: parseBackupItem(value), endOffset };
    }
    hasHeader = true;
  }

  if (!trailer) throw new BackupError('truncated', `No trailer follows ${itemCount} items.`);
  if (trailer.crc32 !== checksum >>> 0 || trailer.itemCount !== itemCount) {
    throw new BackupError('damaged', "The trailer's crc32 or itemCount does not match.");
  }
}
