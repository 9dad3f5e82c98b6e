import { getProfile } from '@/db/profile';
import { getSetting } from '@/db/settings';
import type { AccountState } from '@/types/account';
import type { Database } from '@/types/database';

export function getAccountState(database: Database): AccountState {
  const session = getSetting(database, 'session');
  if (!session) return { status: 'signedOut' };

  const { email } = session;
  if (session.isExpired) return { status: 'expired', email };

  const binding = getSetting(database, 'accountBinding');
  if (binding && binding.accountId !== session.accountId) {
    return { status: 'accountChoice', email, previousEmail: binding.email };
  }

  const accountProfile = getSetting(database, 'accountProfile');
  const deviceProfile = accountProfile && getProfile(database);
  if (deviceProfile) return { status: 'profileChoice', email, deviceProfile, accountProfile };

  return { status: 'signedIn', email };
}
