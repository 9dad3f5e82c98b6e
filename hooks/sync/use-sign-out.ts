import { useCallback } from 'react';

import { useDependencies } from '@/context/DependenciesProvider';
import { signOut } from '@/services/account/sign-out';

export function useSignOut(): () => Promise<void> {
  const context = useDependencies();
  return useCallback(() => signOut(context), [context]);
}
