import { runTransaction } from '@/db/transaction';
import { deleteSettingRows, purgeDeletedContent } from '@/db/wipe';
import type { Dependencies } from '@/types/dependencies';

import { deleteAllRecords } from './delete-all-records';

/** Returns the device to its first launch. Sign out first, or sync would pull the records again. */
export function deleteAllData({ database, files }: Pick<Dependencies, 'database' | 'files'>): void {
  files.deleteCachedFiles();
  runTransaction(database, () => {
    deleteAllRecords(database);
    deleteSettingRows(database);
  });
  purgeDeletedContent(database);
}
