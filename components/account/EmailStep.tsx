import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { EMAIL_INPUT_PROPS } from '@/components/ui/input-props';
import { Notice } from '@/components/ui/Notice';
import { StackScreen } from '@/components/ui/StackScreen';
import { useAttemptSignOut } from '@/hooks/account/use-attempt-sign-out';
import { useEmailForm } from '@/hooks/account/use-email-form';
import { useProStatus } from '@/hooks/pro/use-pro-status';

import { StepHeading } from './StepHeading';

interface EmailStepProps {
  initialEmail: string;
  isExpired: boolean;
  onCodeSent: (email: string) => void;
}

export function EmailStep({ initialEmail, isExpired, onCodeSent }: EmailStepProps): ReactNode {
  const { t } = useTranslation();
  const { isPro } = useProStatus();
  const signOut = useAttemptSignOut();
  const { control, submitEmail, isSubmitting, failureMessage } = useEmailForm(
    initialEmail,
    onCodeSent,
  );

  return (
    <StackScreen
      title={t('account.title')}
      footer={
        <Button label={t('account.email.submit')} isBusy={isSubmitting} onPress={submitEmail} />
      }
    >
      <StepHeading
        icon={isExpired ? 'time' : 'person'}
        title={t(isExpired ? 'account.email.expiredHeading' : 'account.email.heading')}
        message={t(isExpired ? 'account.email.expiredMessage' : 'account.email.message')}
      />
      {!!failureMessage && <Notice tone="danger" message={failureMessage} />}
      <FormTextField
        control={control}
        name="email"
        label={t('account.email.label')}
        hint={t('account.email.hint')}
        {...EMAIL_INPUT_PROPS}
        autoComplete="email"
        returnKeyType="send"
        onSubmitEditing={submitEmail}
      />
      {!isPro && (
        <Notice
          tone="warning"
          icon="lock-closed"
          title={t('account.email.proTitle')}
          message={t('account.email.proMessage')}
          action={{ label: t('pro.viewPro'), onPress: () => router.push('/pro') }}
        />
      )}
      {isExpired && (
        <Button variant="ghost" label={t('account.signOut.action')} onPress={signOut} />
      )}
    </StackScreen>
  );
}
