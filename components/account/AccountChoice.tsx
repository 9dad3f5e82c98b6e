import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { RadioRow } from '@/components/ui/RadioRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { StackScreen } from '@/components/ui/StackScreen';
import { TaskProgress } from '@/components/ui/TaskProgress';
import { useAccountActions } from '@/hooks/account/use-account-actions';
import { useAttemptSignOut } from '@/hooks/account/use-attempt-sign-out';
import { useReplaceRecords } from '@/hooks/account/use-replace-records';
import { useCreateBackup } from '@/hooks/backup/use-create-backup';
import { useProStatus } from '@/hooks/pro/use-pro-status';
import { useAttemptWrite } from '@/hooks/use-attempt-write';

import { StepHeading } from './StepHeading';

const OPTIONS = ['merge', 'replace'] as const;

interface AccountChoiceProps {
  email: string;
  previousEmail: string;
}

export function AccountChoice({ email, previousEmail }: AccountChoiceProps): ReactNode {
  const { t } = useTranslation();
  const { isAccountPro } = useProStatus();
  const { mergeIntoAccount } = useAccountActions();
  const { createBackup, cancelBackup, progress } = useCreateBackup();
  const replaceRecords = useReplaceRecords(createBackup);
  const signOut = useAttemptSignOut();
  const attemptWrite = useAttemptWrite();
  const [selectedOption, setSelectedOption] = useState<(typeof OPTIONS)[number]>('merge');
  const isReplacing = selectedOption === 'replace';

  const footer =
    progress === null ? (
      <Button
        variant={isReplacing ? 'danger' : 'primary'}
        label={t(`account.switch.${selectedOption}.title`)}
        onPress={isReplacing ? replaceRecords : () => attemptWrite(mergeIntoAccount)}
      />
    ) : (
      <TaskProgress label={t('backup.creating')} progress={progress} onCancel={cancelBackup} />
    );

  return (
    <StackScreen title={t('account.title')} footer={footer}>
      <StepHeading
        icon="swap-horizontal"
        title={t('account.switch.heading')}
        message={
          email === previousEmail
            ? t('account.switch.recreatedMessage', { email })
            : t('account.switch.message', { email, previousEmail })
        }
      />
      <RowGroup>
        {OPTIONS.map((option) => (
          <RadioRow
            key={option}
            title={t(`account.switch.${option}.title`)}
            subtitle={t(`account.switch.${option}.description`)}
            isSelected={option === selectedOption}
            onPress={() => setSelectedOption(option)}
          />
        ))}
      </RowGroup>
      {isReplacing && !isAccountPro && (
        <Notice tone="warning" message={t('account.switch.noPro')} />
      )}
      <Button variant="ghost" label={t('account.cancelChoice')} onPress={signOut} />
    </StackScreen>
  );
}
