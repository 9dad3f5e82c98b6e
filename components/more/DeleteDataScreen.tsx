import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionRow } from '@/components/ui/ActionRow';
import { Button } from '@/components/ui/Button';
import { ExplanationRow } from '@/components/ui/ExplanationRow';
import { UPPER_CASE_INPUT_PROPS } from '@/components/ui/input-props';
import { Notice } from '@/components/ui/Notice';
import { RowGroup } from '@/components/ui/RowGroup';
import { StackScreen } from '@/components/ui/StackScreen';
import { TaskProgress } from '@/components/ui/TaskProgress';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { useAccountState } from '@/hooks/account/use-account-state';
import { useCreateBackup } from '@/hooks/backup/use-create-backup';
import { useLastBackupText } from '@/hooks/backup/use-last-backup-text';
import { useDeleteAllData } from '@/hooks/more/use-delete-all-data';
import { useProStatus } from '@/hooks/pro/use-pro-status';

export function DeleteDataScreen(): ReactNode {
  const { t } = useTranslation();
  const { isPro } = useProStatus();
  const hasAccount = useAccountState().status !== 'signedOut';
  const lastBackupText = useLastBackupText();
  const { createBackup, cancelBackup, isCreating, progress } = useCreateBackup();
  const { deleteData, isDeleting } = useDeleteAllData();
  const [typedText, setTypedText] = useState('');
  const isConfirmed = typedText.trim().toUpperCase() === t('settings.deleteData.confirmationWord');

  const footer =
    progress === null ? (
      <Button
        variant="danger"
        icon="trash-outline"
        label={t('settings.deleteData.confirm')}
        isDisabled={!isConfirmed}
        isBusy={isDeleting}
        onPress={deleteData}
      />
    ) : (
      <TaskProgress label={t('backup.creating')} progress={progress} onCancel={cancelBackup} />
    );

  return (
    <StackScreen title={t('settings.deleteData.title')} footer={footer}>
      <Notice
        tone="danger"
        title={t('settings.deleteData.warningTitle')}
        message={t('settings.deleteData.warning')}
      />
      <RowGroup>
        <ExplanationRow
          icon="archive-outline"
          title={t('settings.deleteData.backupTitle')}
          message={t('settings.deleteData.backupMessage', { lastBackupText })}
        />
        <ActionRow
          icon="share-outline"
          label={t('backup.create')}
          isBusy={isCreating}
          onPress={createBackup}
        />
      </RowGroup>
      {hasAccount && (
        <Notice
          title={t('settings.deleteData.accountTitle')}
          message={t('settings.deleteData.account')}
          action={{
            label: t('settings.deleteData.accountAction'),
            onPress: () => router.push('/account'),
          }}
        />
      )}
      <TextField
        label={t('settings.deleteData.confirmationLabel')}
        value={typedText}
        onChangeText={setTypedText}
        {...UPPER_CASE_INPUT_PROPS}
        returnKeyType="done"
      />
      {isPro && (
        <Text variant="caption" tone="secondary" className="px-1">
          {t('settings.deleteData.subscription')}
        </Text>
      )}
    </StackScreen>
  );
}
