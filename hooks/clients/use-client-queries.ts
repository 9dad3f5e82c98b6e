import { useCallback } from 'react';

import { isClientInUse } from '@/db/client-usage';
import { getClient, listClients } from '@/db/clients';
import { listTemplates } from '@/db/templates';
import { useQuery } from '@/hooks/use-query';
import { type ClientOverview, listClientOverviews } from '@/services/clients/client-overview';
import type { Client, Template } from '@/types/records';

export type { ClientOverview };

export function useClients(): Client[] {
  return useQuery(listClients);
}

export function useClientOverviews(): ClientOverview[] {
  return useQuery(listClientOverviews);
}

/** Also returns a deleted client. */
export function useClient(clientId: string | null): Client | undefined {
  return useQuery(
    useCallback((database) => (clientId ? getClient(database, clientId) : undefined), [clientId]),
  );
}

export function useTemplates(clientId: string): Template[] {
  return useQuery(useCallback((database) => listTemplates(database, clientId), [clientId]));
}

export function useIsClientInUse(clientId: string): boolean {
  return useQuery(useCallback((database) => isClientInUse(database, clientId), [clientId]));
}
