import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { StackScreen } from '@/components/ui/StackScreen';
import { findMissingProfileFields } from '@/domain/invoice/missing-fields';
import type { ProfileFormOutput, ProfileFormValues } from '@/domain/schemas/profile-form';
import { useProfileForm } from '@/hooks/profile/use-profile-form';
import { useSaveProfile } from '@/hooks/profile/use-save-profile';
import { useMissingFieldErrors } from '@/hooks/use-missing-field-errors';
import { useToast } from '@/hooks/use-toast';
import { useUnsavedChangesGuard } from '@/hooks/use-unsaved-changes-guard';

import { BusinessFields } from './BusinessFields';
import { MissingFieldsNotice } from './MissingFieldsNotice';
import { PaymentFields } from './PaymentFields';
import { RegistrationFields } from './RegistrationFields';

interface ProfileScreenProps {
  /** The field that an invoice is missing. */
  focusField?: keyof ProfileFormValues;
}

export function ProfileScreen({ focusField }: ProfileScreenProps): ReactNode {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const form = useProfileForm();
  const saveProfile = useSaveProfile();
  const { control, handleSubmit, formState } = form;
  const { closeWithoutAsking } = useUnsavedChangesGuard(formState.isDirty);

  // An exempt business is asked for its VAT ID only by a reverse-charge invoice.
  const zeroRateReason = focusField === 'vatId' ? 'reverseCharge' : null;
  const values = useWatch({ control }) as ProfileFormValues;
  const missingFields = findMissingProfileFields(values, zeroRateReason);
  useMissingFieldErrors(form, focusField, missingFields);

  async function handleSave(fields: ProfileFormOutput): Promise<void> {
    if (!(await saveProfile(fields))) return;
    if (!focusField) showToast({ message: t('profile.saved'), tone: 'success' });
    closeWithoutAsking();
  }

  return (
    <StackScreen
      title={t('profile.title')}
      leading="close"
      footer={<Button label={t('common.save')} onPress={handleSubmit(handleSave)} />}
    >
      <MissingFieldsNotice fields={missingFields} />
      <SectionHeader title={t('profile.sections.business')} />
      <BusinessFields control={control} />
      <SectionHeader title={t('profile.sections.registration')} />
      <RegistrationFields control={control} />
      <SectionHeader title={t('profile.sections.payment')} />
      <PaymentFields control={control} />
    </StackScreen>
  );
}
