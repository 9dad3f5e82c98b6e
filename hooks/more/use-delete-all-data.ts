import { useTranslation } from 'react-i18next';

import { useDependencies } from '@/context/DependenciesProvider';
import { useProEngine } from '@/context/ProProvider';
import { useAccountActions } from '@/hooks/account/use-account-actions';
import { useAttemptAction } from '@/hooks/use-attempt-action';
import { useCloseScreen } from '@/hooks/use-close-screen';
import { usePendingState } from '@/hooks/use-pending-state';
import { deleteAllData } from '@/services/data/delete-all-data';
import { setEntryFilter } from '@/store/entry-filter-store';
import { clearSelections } from '@/store/selection-store';

interface DataDeletion {
  deleteData: () => Promise<void>;
  isDeleting: boolean;
}

/** Closes the calling screen afterwards. The tabs beneath it then redirect to onboarding. */
export function useDeleteAllData(): DataDeletion {
  const { t } = useTranslation();
  const dependencies = useDependencies();
  const closeScreen = useCloseScreen();
  const proEngine = useProEngine();
  const { signOut } = useAccountActions();
  const attemptAction = useAttemptAction();
  const [isDeleting, trackDeleting] = usePendingState();

  async function signOutAndDelete(): Promise<void> {
    await signOut();
    deleteAllData(dependencies);
    closeScreen();
    clearSelections();
    setEntryFilter(null);
    // The subscription outlives the data. If the store is unreachable, the next launch asks again.
    void proEngine.refresh();
  }

  function deleteData(): Promise<void> {
    return attemptAction(() => trackDeleting(signOutAndDelete), t('settings.deleteData.failed'));
  }

  return { deleteData, isDeleting };
}
