import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useDialog } from './use-dialog';

/** Returns a function that asks whether unsaved changes may be discarded. */
export function useConfirmDiscard(): () => Promise<boolean> {
  const { t } = useTranslation();
  const { confirm } = useDialog();

  return useCallback(
    () =>
      confirm({
        title: t('common.unsavedChanges.title'),
        message: t('common.unsavedChanges.message'),
        confirmLabel: t('common.unsavedChanges.discard'),
        cancelLabel: t('common.unsavedChanges.keepEditing'),
        isDestructive: true,
      }),
    [confirm, t],
  );
}
