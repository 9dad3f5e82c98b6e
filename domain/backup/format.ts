/** The backup file's lines. docs/backup-format.md describes the format. */
import { z } from 'zod';

import { timestamp } from '@/domain/schemas/record-fields';
import type { Counter, Logo } from '@/types/records';
import type { TypedRecord } from '@/types/sync-record';

export const BACKUP_FORMAT = 'notuur-backup';
export const BACKUP_VERSION = 1;
export const BACKUP_MIME_TYPE = 'application/octet-stream';
/** Above the size of the largest invoice. It bounds the memory that one line can take. */
export const MAX_BACKUP_LINE_BYTES = 64 * 1024 * 1024;

export type BackupItem =
  TypedRecord | { type: 'counter'; record: Counter } | { type: 'logo'; record: Logo };

/** The part of the header that every version has. */
export const versionSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  version: z.int().min(1),
});

export const headerSchema = versionSchema.extend({ createdAt: timestamp });
export type BackupHeader = z.infer<typeof headerSchema>;

export const trailerSchema = z.object({
  type: z.literal('end'),
  itemCount: z.int(),
  crc32: z.int(),
});
export type BackupTrailer = z.infer<typeof trailerSchema>;

type BackupRefusal = 'foreign' | 'newerVersion' | 'tooLarge' | 'truncated' | 'damaged';

/** A file cannot be restored, or the device's data would give such a file. */
export class BackupError extends Error {
  constructor(
    readonly refusal: BackupRefusal,
    message: string,
  ) {
    super(message);
  }
}
