import { MAX_DESCRIPTION_LENGTH } from '@/domain/limits';
import { calculateLineCents } from '@/domain/money';
import type { BillableEntry } from '@/types/entry';
import type { BilledEntry, InvoiceDraft, InvoiceLine, ManualLine } from '@/types/invoice';
import type { LineGrouping, VatRate, VatStatus } from '@/types/records';

interface LineSources {
  draft: Pick<InvoiceDraft, 'entries' | 'manualLines'>;
  /** The draft's entries that can still be billed, oldest first. */
  entries: BillableEntry[];
  lineGrouping: LineGrouping;
  vatStatus: VatStatus;
}

type EntryGroup = [BillableEntry, ...BillableEntry[]];

/** A business under the KOR or an exemption may not charge VAT, whatever rate was recorded. */
export function getChargeableVatRate(vatRate: VatRate, vatStatus: VatStatus): VatRate {
  return vatStatus === 'standard' ? vatRate : 0;
}

function groupEntries(entries: BillableEntry[]): EntryGroup[] {
  const groups = new Map<string, EntryGroup>();
  for (const entry of entries) {
    const key = [entry.templateId, entry.unit, entry.priceCents, entry.vatRate].join();
    const group = groups.get(key);
    if (group) group.push(entry);
    else groups.set(key, [entry]);
  }
  return [...groups.values()];
}

function buildBilledEntry(entry: BillableEntry): BilledEntry {
  const { id, date, start, end, breakMinutes, quantityHundredths, description } = entry;
  return { entryId: id, date, start, end, breakMinutes, quantityHundredths, description };
}

function buildEntryLine(group: EntryGroup, description: string): InvoiceLine {
  const [{ date, templateName, unit, priceCents, vatRate }] = group;
  const quantityHundredths = group.reduce((sum, entry) => sum + entry.quantityHundredths, 0);
  return {
    date,
    endDate: group.at(-1)?.date ?? date,
    title: templateName,
    description,
    quantityHundredths,
    unit,
    priceCents,
    vatRate,
    lineExclCents: calculateLineCents(quantityHundredths, priceCents),
    entries: group.map(buildBilledEntry),
  };
}

function buildManualLine(line: ManualLine, vatStatus: VatStatus): InvoiceLine {
  const { date, title, quantityHundredths, unit, priceCents } = line;
  return {
    date,
    endDate: date,
    title,
    description: '',
    quantityHundredths,
    unit,
    priceCents,
    vatRate: getChargeableVatRate(line.vatRate, vatStatus),
    lineExclCents: calculateLineCents(quantityHundredths, priceCents),
    entries: [],
  };
}

/** Returns the entries' lines in date order, then the manual lines. */
export function buildInvoiceLines(sources: LineSources): InvoiceLine[] {
  const { draft, entries, lineGrouping, vatStatus } = sources;
  const chosenRates = new Map(draft.entries.map((entry) => [entry.entryId, entry.vatRate]));
  const ratedEntries = entries.map((entry) => ({
    ...entry,
    vatRate: getChargeableVatRate(chosenRates.get(entry.id) ?? entry.vatRate, vatStatus),
  }));

  // A grouped line has no description of its own: the timesheet shows each entry's.
  const entryLines =
    lineGrouping === 'grouped'
      ? groupEntries(ratedEntries).map((group) => buildEntryLine(group, ''))
      : ratedEntries.map((entry) => buildEntryLine([entry], entry.description));

  return [...entryLines, ...draft.manualLines.map((line) => buildManualLine(line, vatStatus))];
}

export function copyAsManualLine(line: InvoiceLine, id: string): ManualLine {
  const { date, quantityHundredths, unit, priceCents, vatRate } = line;
  const fullTitle = [line.title, line.description].filter(Boolean).join(': ');
  const title = fullTitle.length > MAX_DESCRIPTION_LENGTH ? line.description : fullTitle;
  return { id, date, title, quantityHundredths, unit, priceCents, vatRate };
}
