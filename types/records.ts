/** The records that a device stores, backs up and syncs. Invoices are in `invoice.ts`. */

/** A calendar date, `yyyy-MM-dd`. It has no time zone. */
export type IsoDate = string;
/** An instant in UTC with milliseconds, as `Date.prototype.toISOString` writes it. */
export type IsoTimestamp = string;
/** A wall-clock time in Europe/Amsterdam, `HH:mm`. */
export type ClockTime = string;

export const VAT_RATES = [21, 9, 0] as const;
export type VatRate = (typeof VAT_RATES)[number];

export const UNITS = ['hour', 'km', 'day', 'piece'] as const;
export type Unit = (typeof UNITS)[number];

export const VAT_STATUSES = ['standard', 'smallBusiness', 'exempt'] as const;
export type VatStatus = (typeof VAT_STATUSES)[number];

export const LINE_GROUPINGS = ['perEntry', 'grouped'] as const;
export type LineGrouping = (typeof LINE_GROUPINGS)[number];

export const ENTRY_MODES = ['quantity', 'range'] as const;
export type EntryMode = (typeof ENTRY_MODES)[number];

export const NON_BILLABLE_CATEGORIES = ['administration', 'travel', 'acquisition'] as const;
export type NonBillableCategory = (typeof NON_BILLABLE_CATEGORIES)[number];

/** The profile and the timer are singletons: every device stores them under the same id. */
export const PROFILE_ID = '00000000-0000-4000-8000-000000000001';
export const TIMER_ID = '00000000-0000-4000-8000-000000000002';

export interface SyncedRecord {
  id: string;
  updatedAt: IsoTimestamp;
}

export interface DeletableRecord extends SyncedRecord {
  /** A tombstone: the row stays so that the deletion reaches other devices. */
  deleted: boolean;
}

/** Text fields hold `''`, never `null`, when the user left them empty. */
export interface Address {
  /** Street and house number. */
  street: string;
  postcode: string;
  city: string;
  /** ISO 3166-1 alpha-2. */
  country: string;
}

export interface Profile extends SyncedRecord, Address {
  tradeName: string;
  email: string;
  kvk: string;
  vatId: string;
  iban: string;
  vatStatus: VatStatus;
  defaultRateCents: number | null;
  logoHash: string | null;
}

export interface Client extends DeletableRecord, Address {
  name: string;
  contact: string;
  email: string;
  kvk: string;
  vatId: string;
  paymentTermDays: number;
  /** The reference (PO number) that a new invoice starts with. */
  defaultReference: string;
  defaultTemplateId: string | null;
  lineGrouping: LineGrouping;
  /** Whether the last 0% reason chosen for this client was `exempt`. */
  isVatExempt: boolean;
  archived: boolean;
}

export interface Template extends DeletableRecord {
  clientId: string;
  name: string;
  unit: Unit;
  priceCents: number;
  vatRate: VatRate;
}

/** A non-billable entry has a `category`, no client or template, and a price and VAT rate of 0. */
export interface TimeEntry extends DeletableRecord {
  clientId: string | null;
  templateId: string | null;
  category: NonBillableCategory | null;
  date: IsoDate;
  mode: EntryMode;
  /** The quantity to bill, with the break already subtracted. */
  quantityHundredths: number;
  start: ClockTime | null;
  end: ClockTime | null;
  breakMinutes: number;
  description: string;
  unit: Unit;
  priceCents: number;
  vatRate: VatRate;
}

export interface Timer extends SyncedRecord {
  /** `null` while the timer is stopped. */
  startedAt: IsoTimestamp | null;
  clientId: string | null;
}

/** The highest invoice sequence issued in `year`. */
export interface Counter {
  year: number;
  lastSequence: number;
}

export interface Logo {
  /** SHA-256 of the file's bytes, in lower-case hex. */
  hash: string;
  mimeType: 'image/png' | 'image/jpeg';
  base64: string;
}
