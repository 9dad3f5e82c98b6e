import { create } from 'zustand';

/** The client whose entries the list shows, or `null` for all entries. */
export const useEntryFilterStore = create<{ clientId: string | null }>(() => ({ clientId: null }));

export function setEntryFilter(clientId: string | null): void {
  useEntryFilterStore.setState({ clientId });
}

/** Clears a filter that would hide an entry of `clientId`. */
export function revealEntriesOf(clientId: string | null): void {
  if (useEntryFilterStore.getState().clientId !== clientId) setEntryFilter(null);
}
