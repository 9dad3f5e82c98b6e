import { useIsFocused } from 'expo-router';
import { type ReactNode, useState } from 'react';
import type { FieldErrors, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BusinessFields } from '@/components/profile/BusinessFields';
import { PaymentFields } from '@/components/profile/PaymentFields';
import { RegistrationFields } from '@/components/profile/RegistrationFields';
import { Button } from '@/components/ui/Button';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { StackScreen } from '@/components/ui/StackScreen';
import { Text } from '@/components/ui/Text';
import type { ProfileFormOutput, ProfileFormValues } from '@/domain/schemas/profile-form';
import { useSaveProfile } from '@/hooks/profile/use-save-profile';
import { useBackButton } from '@/hooks/use-back-button';

interface ProfileStepsProps {
  form: UseFormReturn<ProfileFormValues, unknown, ProfileFormOutput>;
  /** Called for going back from the first step. */
  onBack: () => void;
  onSkip: () => Promise<void>;
}

const STEPS = ['business', 'registration', 'payment'] as const;
type Step = (typeof STEPS)[number];

const FIELDS_BY_STEP: Record<Step, (keyof ProfileFormValues)[]> = {
  business: ['tradeName', 'street', 'postcode', 'city', 'email'],
  registration: ['kvk', 'vatId'],
  payment: ['iban', 'defaultRate'],
};

export function ProfileSteps({ form, onBack, onSkip }: ProfileStepsProps): ReactNode {
  const { t } = useTranslation();
  const saveProfile = useSaveProfile();
  const [step, setStep] = useState<Step>('business');
  const { control, handleSubmit } = form;
  const { isDirty } = form.formState;
  const stepIndex = STEPS.indexOf(step);
  const previousStep = STEPS[stepIndex - 1];
  const nextStep = STEPS[stepIndex + 1];
  const progressLabel = t('profile.onboarding.progress', {
    step: stepIndex + 1,
    stepCount: STEPS.length,
  });

  function handleBack(): void {
    if (previousStep) setStep(previousStep);
    else onBack();
  }

  async function handleValid(fields: ProfileFormOutput): Promise<void> {
    if (nextStep) setStep(nextStep);
    else if (isDirty) await saveProfile(fields);
    else await onSkip();
  }

  // After going back, a later step can hold an error, which must not block this one.
  function handleInvalid(errors: FieldErrors<ProfileFormValues>): void {
    const isStepValid = FIELDS_BY_STEP[step].every((name) => !errors[name]);
    if (isStepValid && nextStep) setStep(nextStep);
  }

  useBackButton(handleBack, useIsFocused());

  return (
    <StackScreen
      key={step}
      title={progressLabel}
      onClose={handleBack}
      footer={
        <Button
          label={t(nextStep ? 'profile.onboarding.next' : 'profile.onboarding.finish')}
          onPress={handleSubmit(handleValid, handleInvalid)}
        />
      }
    >
      <ProgressBar progress={(stepIndex + 1) / STEPS.length} accessibilityLabel={progressLabel} />
      <View className="gap-1.5 px-1 pb-2 pt-3">
        <Text role="heading" variant="amount">
          {t(`profile.onboarding.steps.${step}.title`)}
        </Text>
        <Text tone="secondary">{t(`profile.onboarding.steps.${step}.description`)}</Text>
      </View>
      {step === 'business' && <BusinessFields control={control} isLastGroup />}
      {step === 'registration' && <RegistrationFields control={control} isLastGroup />}
      {step === 'payment' && <PaymentFields control={control} />}
      <Button variant="ghost" label={t('profile.onboarding.skipAll')} onPress={onSkip} />
    </StackScreen>
  );
}
