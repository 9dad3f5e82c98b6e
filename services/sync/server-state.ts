import type { Schemas } from '@/api/request';
import { raiseCounter } from '@/db/counters';
import { setSetting } from '@/db/settings';
import type { Database } from '@/types/database';

type ServerState = Pick<Schemas['PullResponse'], 'counters' | 'checkpoint' | 'proUntil'>;

/** Stores the fields that every sync response has. Call it in that response's transaction. */
export function storeServerState(database: Database, state: ServerState): void {
  state.counters.forEach((counter) => raiseCounter(database, counter));
  setSetting(database, 'syncCheckpoint', state.checkpoint);
  setSetting(database, 'accountProUntil', state.proUntil);
}
