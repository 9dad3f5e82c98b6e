import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ProfileScreen } from '@/components/profile/ProfileScreen';
import type { RequiredProfileField } from '@/domain/invoice/missing-fields';

export default function ProfileRoute(): ReactNode {
  const { focus } = useLocalSearchParams<{ focus?: RequiredProfileField }>();

  return <ProfileScreen focusField={focus} />;
}
