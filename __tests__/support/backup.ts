import { buf as calculateCrc32 } from 'crc-32';

import { createPickedFile } from '@/dev/stand-ins/file-store';
import { createBackup } from '@/services/backup/create-backup';
import { iterateDeviceItems } from '@/services/backup/device-items';

import type { TestDependencies } from './dependencies';

type BackupSource = Pick<TestDependencies, 'database' | 'clock' | 'files'>;

export function createTextFile(text: string) {
  return createPickedFile('back-up.notuur', new TextEncoder().encode(text));
}

export async function createBackupText(dependencies: BackupSource) {
  const file = await createBackup(dependencies);
  return new TextDecoder().decode(await dependencies.files.readBytes(file));
}

export async function createBackupFile(dependencies: BackupSource) {
  return createTextFile(await createBackupText(dependencies));
}

/** Gives edited backup text a matching checksum, so that only its content can be refused. */
export function repairChecksum(text: string) {
  const bodyLength = text.lastIndexOf('{"type":"end"');
  const body = text.slice(0, bodyLength);
  const crc32 = calculateCrc32(new TextEncoder().encode(body)) >>> 0;
  return `${body}${JSON.stringify({ ...JSON.parse(text.slice(bodyLength)), crc32 })}\n`;
}

export function listItems({ database }: TestDependencies) {
  return [...iterateDeviceItems(database)];
}
