import { router } from 'expo-router';
import { useEffect, useEffectEvent, useId } from 'react';

import { useCreatedClientStore } from '@/store/created-client-store';
import type { Client } from '@/types/records';

/** Returns a function that opens the editor for a new client above the calling screen. */
export function useCreateClient(onCreated: (client: Client) => void): () => void {
  const pickerId = useId();
  const handleCreated = useEffectEvent(onCreated);

  useEffect(
    () =>
      useCreatedClientStore.subscribe(({ created }) => {
        if (created?.pickerId === pickerId) handleCreated(created.client);
      }),
    [pickerId],
  );

  return () => router.push({ pathname: '/client/new', params: { pickerId } });
}
