import type {
  Address,
  ClockTime,
  DeletableRecord,
  IsoDate,
  IsoTimestamp,
  LineGrouping,
  SyncedRecord,
  Unit,
  VatRate,
  VatStatus,
} from './records';

export const ZERO_RATE_REASONS = [
  'smallBusiness',
  'exempt',
  'outsideEu',
  'reverseCharge',
  'zeroRate',
] as const;
export type ZeroRateReason = (typeof ZERO_RATE_REASONS)[number];

/** The rate that would have applied had the VAT not been reverse-charged. */
export type ReverseChargeRate = 9 | 21;

export interface ConceptEntry {
  entryId: string;
  /** The rate chosen on the line, or `null` to follow the entry. */
  vatRate: VatRate | null;
}

export interface ManualLine {
  id: string;
  date: IsoDate;
  title: string;
  quantityHundredths: number;
  unit: Unit;
  /** Negative for a discount. */
  priceCents: number;
  vatRate: VatRate;
}

/** What the user chose for an unsent invoice. Its lines are derived from the current entries. */
export interface InvoiceDraft {
  clientId: string;
  /** The sequence that the user typed, or `null` for the next one in the invoice date's year. */
  sequence: number | null;
  invoiceDate: IsoDate;
  dueDate: IsoDate;
  reference: string;
  note: string;
  /** The reason that the user chose, or `null` for the default. */
  zeroRateReason: ZeroRateReason | null;
  reverseChargeRate: ReverseChargeRate;
  entries: ConceptEntry[];
  manualLines: ManualLine[];
}

/** A saved draft. It reserves its entries but no number. */
export interface Concept extends DeletableRecord, InvoiceDraft {}

/** An entry as it was billed: a timesheet row. */
export interface BilledEntry {
  entryId: string;
  date: IsoDate;
  start: ClockTime | null;
  end: ClockTime | null;
  breakMinutes: number;
  quantityHundredths: number;
  description: string;
}

export interface InvoiceLine {
  date: IsoDate;
  /** Equal to `date` unless the line groups entries of several days. */
  endDate: IsoDate;
  title: string;
  description: string;
  quantityHundredths: number;
  unit: Unit;
  priceCents: number;
  vatRate: VatRate;
  lineExclCents: number;
  /** Empty on a manual line and on a credit note. */
  entries: BilledEntry[];
}

export interface VatGroup {
  vatRate: VatRate;
  baseCents: number;
  vatCents: number;
}

export interface VatBreakdown {
  /** One group per rate in use, highest rate first. */
  vatGroups: VatGroup[];
  totalExclCents: number;
  totalVatCents: number;
  totalCents: number;
}

export interface ProfileSnapshot extends Address {
  tradeName: string;
  email: string;
  kvk: string;
  vatId: string;
  iban: string;
  vatStatus: VatStatus;
}

export interface ClientSnapshot extends Address {
  name: string;
  contact: string;
  email: string;
  kvk: string;
  vatId: string;
}

/** Everything that an invoice or credit note prints. */
export interface InvoiceContent extends VatBreakdown {
  clientId: string;
  year: number;
  sequence: number;
  /** `year` and `sequence` as printed: `2026-0007`. */
  number: string;
  /** The number that this one replaces after a number conflict between devices. */
  previousNumber: string | null;
  invoiceDate: IsoDate;
  dueDate: IsoDate;
  /** The three `creditOf` fields are set on a credit note and `null` on an invoice. */
  creditOfId: string | null;
  creditOfNumber: string | null;
  creditOfDate: IsoDate | null;
  profileSnapshot: ProfileSnapshot;
  clientSnapshot: ClientSnapshot;
  reference: string;
  note: string;
  /** `null` when no line has a rate of 0%. */
  zeroRateReason: ZeroRateReason | null;
  /** Set only for `reverseCharge` to a Dutch client. */
  reverseChargeRate: ReverseChargeRate | null;
  /** `grouped` adds a timesheet of the lines' entries. */
  lineGrouping: LineGrouping;
  lines: InvoiceLine[];
  logoHash: string | null;
}

/** The part of a sent invoice that can still change. Each field merges on its own. */
interface InvoiceState {
  paidOn: IsoDate | null;
  /** When `paidOn` was last set or cleared. The later value wins, together with its `paidOn`. */
  paidChangedAt: IsoTimestamp | null;
  /** Merges by maximum. */
  remindedAt: IsoTimestamp | null;
  /** Once `true`, it stays `true`. */
  areEntriesUnlinked: boolean;
}

/** A sent invoice or credit note. It is never deleted, and only its state changes. */
export interface Invoice extends SyncedRecord, InvoiceContent, InvoiceState {
  sourceConceptId: string | null;
  sentAt: IsoTimestamp;
  /** When a number conflict last changed `number` or `creditOfNumber`, and with it `html`. */
  renumberedAt: IsoTimestamp | null;
  /** The document as sent. It refers to its logo by hash and to its font by name. */
  html: string;
}
