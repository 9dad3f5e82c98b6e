import { zodResolver } from '@hookform/resolvers/zod';
import { type Control, useForm, type UseFormReturn } from 'react-hook-form';

import {
  type ProfileFormOutput,
  profileFormSchema,
  type ProfileFormValues,
  toProfileFormValues,
} from '@/domain/schemas/profile-form';

import { useProfile } from './use-profile';

export type ProfileControl = Control<ProfileFormValues, unknown, ProfileFormOutput>;

/** Fields that the user has not edited follow the stored profile. */
export function useProfileForm(): UseFormReturn<ProfileFormValues, unknown, ProfileFormOutput> {
  return useForm({
    resolver: zodResolver(profileFormSchema),
    values: toProfileFormValues(useProfile()),
    resetOptions: { keepDirtyValues: true, keepErrors: true },
  });
}
