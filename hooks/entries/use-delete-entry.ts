import { useTranslation } from 'react-i18next';

import { useDependencies } from '@/context/DependenciesProvider';
import { useAttemptWrite } from '@/hooks/use-attempt-write';
import { useToast } from '@/hooks/use-toast';
import { deleteEntries, restoreEntry } from '@/services/entries/save-entry';

import { useWriteEntries } from './use-write-entries';

/** Returns a function that deletes an entry, offers undo, and returns whether it deleted. */
export function useDeleteEntry(): (entryId: string) => boolean {
  const { t } = useTranslation();
  const dependencies = useDependencies();
  const { showToast } = useToast();
  const attemptWrite = useAttemptWrite();
  const writeEntries = useWriteEntries();

  return function deleteEntry(entryId) {
    if (!writeEntries(() => deleteEntries(dependencies, [entryId]))) return false;
    showToast({
      message: t('entries.editor.deleted'),
      onUndo: () => attemptWrite(() => restoreEntry(dependencies, entryId)),
    });
    return true;
  };
}
