import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDependencies } from '@/context/DependenciesProvider';
import { useProEngine } from '@/context/ProProvider';
import { useAccountActions } from '@/hooks/account/use-account-actions';
import { useCloseScreen } from '@/hooks/use-close-screen';
import { useToast } from '@/hooks/use-toast';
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
  const { showToast } = useToast();
  const [isDeleting, setIsDeleting] = useState(false);

  async function deleteData(): Promise<void> {
    setIsDeleting(true);
    try {
      await signOut();
      deleteAllData(dependencies);
      closeScreen();
      clearSelections();
      setEntryFilter(null);
      // The subscription outlives the data. If the store is unreachable, the next launch asks again.
      void proEngine.refresh();
    } catch {
      showToast({ message: t('settings.deleteData.failed'), tone: 'danger' });
    } finally {
      setIsDeleting(false);
    }
  }

  return { deleteData, isDeleting };
}
