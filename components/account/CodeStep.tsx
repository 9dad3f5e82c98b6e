import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/FieldError';
import { StackScreen } from '@/components/ui/StackScreen';
import { Text } from '@/components/ui/Text';
import { useCodeForm } from '@/hooks/account/use-code-form';

import { CodeInput } from './CodeInput';
import { StepHeading } from './StepHeading';

interface CodeStepProps {
  email: string;
  onChangeEmail: () => void;
}

export function CodeStep({ email, onChangeEmail }: CodeStepProps): ReactNode {
  const { t } = useTranslation();
  const form = useCodeForm(email);
  const seconds = form.secondsUntilResend;
  const footer = (
    <Button label={t('account.code.submit')} isBusy={form.isVerifying} onPress={form.submitCode} />
  );

  return (
    <StackScreen title={t('account.title')} footer={footer}>
      <StepHeading
        icon="mail-unread"
        title={t('account.code.heading')}
        message={t('account.code.message')}
        emphasis={email}
      />
      <CodeInput code={form.code} isInvalid={!!form.errorMessage} onChangeText={form.changeText} />
      <FieldError message={form.errorMessage} className="w-full max-w-sm self-center" />
      <Text variant="caption" tone="secondary" className="px-1 text-center">
        {t('account.code.hint')}
      </Text>
      <View>
        {seconds > 0 ? (
          <View className="min-h-11 justify-center">
            <Text tone="secondary" isTabular className="text-center">
              {t('account.code.resendCountdown', { seconds })}
            </Text>
          </View>
        ) : (
          <Button
            variant="ghost"
            size="small"
            label={t('account.code.resend')}
            isBusy={form.isResending}
            onPress={form.resendCode}
          />
        )}
        <Button
          variant="ghost"
          size="small"
          label={t('account.code.changeEmail')}
          onPress={onChangeEmail}
        />
      </View>
    </StackScreen>
  );
}
