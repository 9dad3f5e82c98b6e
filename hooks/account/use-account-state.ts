import { useQuery } from '@/hooks/use-query';
import { getAccountState } from '@/services/account/account-state';
import type { AccountState } from '@/types/account';

export function useAccountState(): AccountState {
  return useQuery(getAccountState);
}
