import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ExplanationRow } from '@/components/ui/ExplanationRow';
import { FieldError } from '@/components/ui/FieldError';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import { useDeleteAccount } from '@/hooks/account/use-delete-account';

const CONSEQUENCES = [
  { key: 'server', icon: 'cloud-offline-outline' },
  { key: 'device', icon: 'phone-portrait-outline' },
  { key: 'subscription', icon: 'card-outline' },
] as const;

interface DeleteAccountSheetProps {
  onClose: () => void;
}

/** Open while it is mounted. */
export function DeleteAccountSheet({ onClose }: DeleteAccountSheetProps): ReactNode {
  const { t } = useTranslation();
  const { deleteAccount, isDeleting, failureMessage } = useDeleteAccount();
  const footer = (
    <>
      <FieldError message={failureMessage ?? undefined} />
      <Button
        variant="danger"
        icon="trash-outline"
        label={t('account.deletion.confirm')}
        isBusy={isDeleting}
        onPress={deleteAccount}
      />
    </>
  );

  return (
    <Sheet isOpen title={t('account.deletion.action')} onClose={onClose} footer={footer}>
      <RowGroup>
        {CONSEQUENCES.map(({ key, icon }) => (
          <ExplanationRow
            key={key}
            icon={icon}
            title={t(`account.deletion.${key}.title`)}
            message={t(`account.deletion.${key}.message`)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
