import { useMemo } from 'react';

import { useDependencies } from '@/context/DependenciesProvider';
import { mergeIntoAccount, replaceWithAccount } from '@/services/account/account-binding';
import { chooseProfile, type ProfileSource } from '@/services/account/profile-choice';
import { requestCode, verifyCode } from '@/services/account/sign-in';
import { deleteAccount } from '@/services/account/sign-out';

export interface AccountActions {
  requestCode: (email: string) => Promise<void>;
  verifyCode: (email: string, code: string) => Promise<void>;
  deleteAccount: () => Promise<void>;
  mergeIntoAccount: () => void;
  replaceWithAccount: () => void;
  chooseProfile: (source: ProfileSource) => void;
}

export function useAccountActions(): AccountActions {
  const context = useDependencies();
  return useMemo(
    () => ({
      requestCode: (email) => requestCode(context, email),
      verifyCode: (email, code) => verifyCode(context, email, code),
      deleteAccount: () => deleteAccount(context),
      mergeIntoAccount: () => mergeIntoAccount(context.database),
      replaceWithAccount: () => replaceWithAccount(context.database),
      chooseProfile: (source) => chooseProfile(context, source),
    }),
    [context],
  );
}
