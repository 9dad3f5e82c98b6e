import { runTransaction } from '@/db/transaction';
import { deleteRecordRows, deleteSettingRows, purgeDeletedContent } from '@/db/wipe';
import type { Dependencies } from '@/types/dependencies';

/** Returns the device to its first launch. Sign out first, or sync would pull the records again. */
export function deleteAllData({ database, files }: Pick<Dependencies, 'database' | 'files'>): void {
  files.deleteCachedFiles();
  runTransaction(database, () => {
    deleteRecordRows(database);
    deleteSettingRows(database);
  });
  purgeDeletedContent(database);
}
