import type { Database } from '@/types/database';
import type { Unsubscribe } from '@/types/platform';

/** A new object after every commit, so that a cached query result can tell that it is stale. */
export interface DatabaseRevision {
  database: Database;
}

interface CommitChannel {
  revision: DatabaseRevision;
  listeners: Set<() => void>;
}

const channels = new WeakMap<Database, CommitChannel>();

function getChannel(database: Database): CommitChannel {
  const channel = channels.get(database) ?? { revision: { database }, listeners: new Set() };
  channels.set(database, channel);
  return channel;
}

export function getRevision(database: Database): DatabaseRevision {
  return getChannel(database).revision;
}

export function subscribeToCommits(database: Database, listener: () => void): Unsubscribe {
  const { listeners } = getChannel(database);
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
  };
}

export function announceCommit(database: Database): void {
  const channel = getChannel(database);
  channel.revision = { database };
  channel.listeners.forEach((listener) => listener());
}
