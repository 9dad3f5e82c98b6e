import { PROFILE_ID, type Profile } from '@/types/records';

import { HOME_COUNTRY } from './countries';

/** What the app works with until a profile is saved. It is never stored as it is. */
export const EMPTY_PROFILE: Omit<Profile, 'updatedAt'> = {
  id: PROFILE_ID,
  tradeName: '',
  email: '',
  kvk: '',
  vatId: '',
  iban: '',
  street: '',
  postcode: '',
  city: '',
  country: HOME_COUNTRY,
  vatStatus: 'standard',
  defaultRateCents: null,
  logoHash: null,
};
