import { create } from 'zustand';

import type { Client } from '@/types/records';

interface CreatedClient {
  /** Identifies the ClientPickerRow that opened the editor. */
  pickerId: string;
  client: Client;
}

/** Carries a new client from the editor's route back to the picker beneath it. */
export const useCreatedClientStore = create<{ created: CreatedClient | null }>(() => ({
  created: null,
}));

export function announceCreatedClient(created: CreatedClient): void {
  useCreatedClientStore.setState({ created });
}
