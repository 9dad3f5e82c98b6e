import type { Concept, Invoice } from './invoice';
import type { Client, Profile, Template, TimeEntry, Timer } from './records';

export interface RecordsByType {
  profile: Profile;
  client: Client;
  template: Template;
  entry: TimeEntry;
  concept: Concept;
  invoice: Invoice;
  timer: Timer;
}

export type RecordType = keyof RecordsByType;

export const RECORD_TYPES = [
  'profile',
  'client',
  'template',
  'entry',
  'concept',
  'invoice',
  'timer',
] as const satisfies readonly RecordType[];

/** A record with its type, as it is serialized in a sync batch or a backup. */
export type TypedRecord = { [T in RecordType]: { type: T; record: RecordsByType[T] } }[RecordType];
