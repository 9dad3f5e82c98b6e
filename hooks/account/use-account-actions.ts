import { useMemo } from 'react';

import { useDependencies } from '@/context/DependenciesProvider';
import { mergeIntoAccount, replaceWithAccount } from '@/services/account/account-binding';
import { chooseProfile, type ProfileSource } from '@/services/account/profile-choice';
import { requestCode, verifyCode } from '@/services/account/sign-in';
import { deleteAccount, signOut } from '@/services/account/sign-out';

export interface AccountActions {
  requestCode: (email: string) => Promise<void>;
  verifyCode: (email: string, code: string) => Promise<void>;
  signOut: () => Promise<void>;
  deleteAccount: () => Promise<void>;
  mergeIntoAccount: () => void;
  replaceWithAccount: () => void;
  chooseProfile: (source: ProfileSource) => void;
}

export function useAccountActions(): AccountActions {
  const dependencies = useDependencies();
  return useMemo(
    () => ({
      requestCode: (email) => requestCode(dependencies, email),
      verifyCode: (email, code) => verifyCode(dependencies, email, code),
      signOut: () => signOut(dependencies),
      deleteAccount: () => deleteAccount(dependencies),
      mergeIntoAccount: () => mergeIntoAccount(dependencies.database),
      replaceWithAccount: () => replaceWithAccount(dependencies.database),
      chooseProfile: (source) => chooseProfile(dependencies, source),
    }),
    [dependencies],
  );
}
