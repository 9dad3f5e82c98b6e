import type { BilledEntry, Concept, Invoice, InvoiceLine } from './invoice';
import type { TimeEntry } from './records';
import type { TypedRecord } from './sync-record';

export type SyncPhase = 'idle' | 'syncing' | 'offline' | 'failed' | 'proRequired';

export interface SyncProgress {
  direction: 'push' | 'pull';
  recordCount: number;
  totalCount: number;
}

export interface SyncStatus {
  phase: SyncPhase;
  /** Set only while a run transfers more than one batch or page. */
  progress: SyncProgress | null;
}

/** Why the server did not store a record. */
export type Refusal =
  | 'numberConflict'
  /** The server lacks the credit note's invoice, or has it under another number. */
  | 'creditConflict'
  | 'rejected';

/** An entry as an invoice billed it. */
export type BilledVersion = BilledEntry &
  Pick<InvoiceLine, 'unit' | 'priceCents'> &
  Pick<Invoice, 'clientId'>;

export interface EntryChange {
  billed: BilledVersion;
  current: TimeEntry;
}

/** Something that sync cannot settle without the user. `id` is stable while the cause lasts. */
export type SyncNotice = { id: string } & (
  | { kind: 'numberConflict'; invoice: Invoice }
  | { kind: 'conceptNumberConflict'; concept: Concept }
  | { kind: 'billedTwice'; invoices: [Invoice, Invoice]; entries: BilledVersion[] }
  | { kind: 'creditedTwice'; invoice: Invoice; creditNotes: [Invoice, Invoice] }
  | { kind: 'entriesChanged'; invoice: Invoice; changes: EntryChange[] }
  | { kind: 'recordRejected'; rejected: TypedRecord }
  | { kind: 'logoRejected' }
);

export type SyncNoticeOf<Kind extends SyncNotice['kind']> = Extract<SyncNotice, { kind: Kind }>;
