/** Each edit returns a new draft. */
import { addDays, countDaysBetween } from '@/domain/dates';
import type { Concept, InvoiceDraft, ManualLine } from '@/types/invoice';
import type { Client, IsoDate } from '@/types/records';

type ClientDefaults = Pick<Client, 'id' | 'paymentTermDays' | 'defaultReference'>;

export function toDraft({ id, updatedAt, deleted, ...draft }: Concept): InvoiceDraft {
  return draft;
}

function serializeDraft({ entries, ...fields }: InvoiceDraft): string {
  const entryKeys = entries.map((entry) => `${entry.entryId} ${entry.vatRate}`).sort();
  return JSON.stringify([fields, entryKeys]);
}

/** Ignores the order in which the entries were selected. */
export function isSameDraft(left: InvoiceDraft, right: InvoiceDraft): boolean {
  if (left === right) return true;
  if (left.entries.length !== right.entries.length) return false;
  return serializeDraft(left) === serializeDraft(right);
}

function hasDefaultDueDate(draft: InvoiceDraft, client: ClientDefaults): boolean {
  return draft.dueDate === addDays(draft.invoiceDate, client.paymentTermDays);
}

/** The due date follows, unless the user chose another one than the payment term gives. */
export function changeInvoiceDate(
  draft: InvoiceDraft,
  invoiceDate: IsoDate,
  client: ClientDefaults,
): InvoiceDraft {
  return hasDefaultDueDate(draft, client)
    ? moveDates(draft, invoiceDate)
    : { ...draft, invoiceDate };
}

/** Moves both dates, so that the days between them stay the same. */
export function moveDates(draft: InvoiceDraft, invoiceDate: IsoDate): InvoiceDraft {
  const termDays = countDaysBetween(draft.invoiceDate, draft.dueDate);
  return { ...draft, invoiceDate, dueDate: addDays(invoiceDate, termDays) };
}

/** Keeps what the user entered, and replaces what came from `previousClient`. */
export function changeClient(
  draft: InvoiceDraft,
  previousClient: ClientDefaults,
  client: ClientDefaults,
  entryIds: string[],
): InvoiceDraft {
  const hasDefaultReference = draft.reference === previousClient.defaultReference;
  return {
    ...draft,
    clientId: client.id,
    dueDate: hasDefaultDueDate(draft, previousClient)
      ? addDays(draft.invoiceDate, client.paymentTermDays)
      : draft.dueDate,
    reference: hasDefaultReference ? client.defaultReference : draft.reference,
    zeroRateReason: null,
    entries: entryIds.map((entryId) => ({ entryId, vatRate: null })),
  };
}

/** Replaces the line that has the same id, or appends `line`. */
export function putManualLine(draft: InvoiceDraft, line: ManualLine): InvoiceDraft {
  const manualLines = draft.manualLines.some(({ id }) => id === line.id)
    ? draft.manualLines.map((current) => (current.id === line.id ? line : current))
    : [...draft.manualLines, line];
  return { ...draft, manualLines };
}

export function removeManualLine(draft: InvoiceDraft, lineId: string): InvoiceDraft {
  return { ...draft, manualLines: draft.manualLines.filter(({ id }) => id !== lineId) };
}

export function removeVat(draft: InvoiceDraft): InvoiceDraft {
  return {
    ...draft,
    entries: draft.entries.map((entry) => ({ ...entry, vatRate: 0 })),
    manualLines: draft.manualLines.map((line) => ({ ...line, vatRate: 0 })),
  };
}
