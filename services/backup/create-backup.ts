import { getRevision } from '@/db/commits';
import { encodeBackup } from '@/domain/backup/encode';
import { BACKUP_MIME_TYPE } from '@/domain/backup/format';
import { formatDate, getToday } from '@/domain/dates';
import { t } from '@/locales/i18n';
import { PROGRESS_INTERVAL_BYTES, reportProgress } from '@/services/report-progress';
import { saveSetting } from '@/services/save-setting';
import type { Dependencies } from '@/types/dependencies';
import type { ExportFile } from '@/types/platform';
import type { TaskOptions } from '@/types/task';

import { countDeviceRecords, iterateDeviceItems } from './device-items';

type BackupContext = Pick<Dependencies, 'database' | 'clock' | 'files'>;

const MAX_RESTART_COUNT = 2;

/**
 * Writes one state of the database. If sync commits during a pause, a concept that became an invoice
 * could be missed as both, so it starts again. The last attempt does not pause.
 */
async function writeSnapshot(
  context: BackupContext,
  options: TaskOptions,
  restartCount: number,
): Promise<ExportFile> {
  const { database, clock, files } = context;
  const now = clock.getNow();
  const revision = getRevision(database);
  const recordCount = countDeviceRecords(database);
  const name = t('backup.fileName', { date: formatDate(getToday(now)) });
  const writer = files.createExport(name, BACKUP_MIME_TYPE);
  let lineCount = 0;
  let bytesSincePause = 0;

  try {
    for (const line of encodeBackup(now.toISOString(), iterateDeviceItems(database))) {
      writer.write(line);
      lineCount += 1;
      bytesSincePause += line.length;
      if (bytesSincePause < PROGRESS_INTERVAL_BYTES || restartCount === MAX_RESTART_COUNT) continue;

      bytesSincePause = 0;
      await reportProgress(options, lineCount / recordCount);
      if (getRevision(database) !== revision) break;
    }
  } catch (error) {
    writer.abort();
    throw error;
  }

  if (getRevision(database) === revision) return writer.close();
  writer.abort();
  return writeSnapshot(context, options, restartCount + 1);
}

/** Writes a backup to the export directory. A failure or a cancellation leaves no file. */
export async function createBackup(
  context: BackupContext,
  options: TaskOptions = {},
): Promise<ExportFile> {
  await reportProgress(options, 0);
  return writeSnapshot(context, options, 0);
}

/** The share sheet does not report a cancel, so the backup counts as made once it has closed. */
export async function shareBackup(
  { database, clock, shareSheet }: Pick<Dependencies, 'database' | 'clock' | 'shareSheet'>,
  file: ExportFile,
): Promise<void> {
  await shareSheet.shareFile(file);
  saveSetting(database, 'lastBackupAt', clock.getNow().toISOString());
}
