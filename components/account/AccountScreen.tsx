import { type ReactNode, useState } from 'react';

import { useAccountState } from '@/hooks/account/use-account-state';
import { useIsOnboarding } from '@/hooks/profile/use-onboarding';

import { AccountChoice } from './AccountChoice';
import { AccountOverview } from './AccountOverview';
import { ProfileChoice } from './ProfileChoice';
import { SignInFlow } from './SignInFlow';

export function AccountScreen(): ReactNode {
  const state = useAccountState();
  // The value at mount, because the first sync ends onboarding while this screen is open.
  const [isFromOnboarding] = useState(useIsOnboarding());

  switch (state.status) {
    case 'signedOut':
      return <SignInFlow />;
    case 'expired':
      return <SignInFlow expiredEmail={state.email} />;
    case 'accountChoice':
      return <AccountChoice email={state.email} previousEmail={state.previousEmail} />;
    case 'profileChoice':
      return (
        <ProfileChoice accountProfile={state.accountProfile} deviceProfile={state.deviceProfile} />
      );
    case 'signedIn':
      return <AccountOverview email={state.email} isFromOnboarding={isFromOnboarding} />;
  }
}
