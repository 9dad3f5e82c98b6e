import { ZERO_RATE_REASONS, type Invoice, type ZeroRateReason } from '@/types/invoice';
import type { IsoDate, VatRate } from '@/types/records';

import { HOME_COUNTRY, isEuCountry } from './countries';
import { getQuarter, QUARTERS, type Period, type Quarter } from './dates';
import { compareText } from './text';

/** A sent invoice or credit note without its lines and HTML. */
export type VatOverviewInvoice = Pick<
  Invoice,
  | 'id'
  | 'number'
  | 'invoiceDate'
  | 'creditOfNumber'
  | 'clientSnapshot'
  | 'zeroRateReason'
  | 'vatGroups'
  | 'totalExclCents'
  | 'totalVatCents'
  | 'totalCents'
  | 'paidOn'
> & { supplyStart: IsoDate; supplyEnd: IsoDate };

/** A box (rubriek) of the Dutch VAT return. */
export type ReturnBox = '1a' | '1b' | '1e' | '3b';

/** The box of 0% revenue depends on its reason: see `ZeroRateTotal`. */
export const RATE_RETURN_BOXES = { 21: '1a', 9: '1b', 0: null } as const;

export interface RateTotal {
  baseCents: number;
  vatCents: number;
}

interface ZeroRateTotal {
  reason: ZeroRateReason;
  /** `null` for revenue that is not declared. */
  box: ReturnBox | null;
  baseCents: number;
}

export interface VatTotals {
  /** Credit notes included. */
  invoiceCount: number;
  rates: Record<VatRate, RateTotal>;
  /** Splits `rates[0]`. It has one item per reason and box in use. */
  zeroRates: ZeroRateTotal[];
  totalExclCents: number;
  totalVatCents: number;
  totalCents: number;
}

interface QuarterTotals extends VatTotals {
  quarter: Quarter;
}

/** One row of the ICP declaration: a quarter's reverse-charged revenue from one EU VAT ID. */
export interface IcpTotal {
  quarter: Quarter;
  vatId: string;
  /** The name on the quarter's last invoice. */
  clientName: string;
  supplyStart: IsoDate;
  supplyEnd: IsoDate;
  baseCents: number;
}

export interface VatOverview {
  period: Period;
  /** Every quarter of `period`, also those without invoices. */
  quarters: QuarterTotals[];
  total: VatTotals;
  /** Ordered by quarter, then by VAT ID. */
  icpTotals: IcpTotal[];
  /** The invoices dated in `period`, ordered by date, then by number. */
  invoices: VatOverviewInvoice[];
}

function sumBy<Item>(items: readonly Item[], getValue: (item: Item) => number): number {
  return items.reduce((sum, item) => sum + getValue(item), 0);
}

export function getRateTotal(invoice: Pick<Invoice, 'vatGroups'>, vatRate: VatRate): RateTotal {
  const group = invoice.vatGroups.find((candidate) => candidate.vatRate === vatRate);
  return { baseCents: group?.baseCents ?? 0, vatCents: group?.vatCents ?? 0 };
}

/** The box for the invoice's 0% revenue, or `null` if it has none or it is not declared. */
export function getZeroRateBox(invoice: VatOverviewInvoice): ReturnBox | null {
  if (invoice.zeroRateReason === 'zeroRate') return '1e';
  if (invoice.zeroRateReason !== 'reverseCharge') return null;
  const { country } = invoice.clientSnapshot;
  if (country === HOME_COUNTRY) return '1e';
  return isEuCountry(country) ? '3b' : null;
}

function sumRate(invoices: VatOverviewInvoice[], vatRate: VatRate): RateTotal {
  const totals = invoices.map((invoice) => getRateTotal(invoice, vatRate));
  return {
    baseCents: sumBy(totals, (total) => total.baseCents),
    vatCents: sumBy(totals, (total) => total.vatCents),
  };
}

function sumZeroRates(invoices: VatOverviewInvoice[]): ZeroRateTotal[] {
  return ZERO_RATE_REASONS.flatMap((reason) => {
    const reasonInvoices = invoices.filter((invoice) => invoice.zeroRateReason === reason);
    const boxes = [...new Set(reasonInvoices.map(getZeroRateBox))].sort();
    return boxes.map((box) => {
      const boxInvoices = reasonInvoices.filter((invoice) => getZeroRateBox(invoice) === box);
      return { reason, box, baseCents: sumRate(boxInvoices, 0).baseCents };
    });
  });
}

function sumInvoices(invoices: VatOverviewInvoice[]): VatTotals {
  return {
    invoiceCount: invoices.length,
    rates: { 21: sumRate(invoices, 21), 9: sumRate(invoices, 9), 0: sumRate(invoices, 0) },
    zeroRates: sumZeroRates(invoices),
    totalExclCents: sumBy(invoices, (invoice) => invoice.totalExclCents),
    totalVatCents: sumBy(invoices, (invoice) => invoice.totalVatCents),
    totalCents: sumBy(invoices, (invoice) => invoice.totalCents),
  };
}

function sumIcp(invoices: VatOverviewInvoice[]): IcpTotal[] {
  const totals = new Map<string, IcpTotal>();
  for (const invoice of invoices.filter((candidate) => getZeroRateBox(candidate) === '3b')) {
    const quarter = getQuarter(invoice.invoiceDate);
    const { vatId, name } = invoice.clientSnapshot;
    const key = `${quarter} ${vatId}`;
    const previous = totals.get(key) ?? { ...invoice, baseCents: 0 };
    totals.set(key, {
      quarter,
      vatId,
      clientName: name,
      supplyStart:
        previous.supplyStart < invoice.supplyStart ? previous.supplyStart : invoice.supplyStart,
      supplyEnd: previous.supplyEnd > invoice.supplyEnd ? previous.supplyEnd : invoice.supplyEnd,
      baseCents: previous.baseCents + getRateTotal(invoice, 0).baseCents,
    });
  }
  return [...totals.values()].sort(
    (first, second) => first.quarter - second.quarter || compareText(first.vatId, second.vatId),
  );
}

/**
 * Adds up the invoices' stored amounts by invoice date. It never recomputes VAT over a quarter,
 * because the return must equal the VAT that was invoiced. `period` is a year or one quarter.
 */
export function calculateVatOverview(
  allInvoices: readonly VatOverviewInvoice[],
  period: Period,
): VatOverview {
  const invoices = allInvoices
    .filter(({ invoiceDate }) => invoiceDate >= period.from && invoiceDate <= period.to)
    .sort(
      (first, second) =>
        compareText(first.invoiceDate, second.invoiceDate) ||
        compareText(first.number, second.number),
    );
  const quarters = QUARTERS.slice(getQuarter(period.from) - 1, getQuarter(period.to)).map(
    (quarter) => ({
      quarter,
      ...sumInvoices(invoices.filter((invoice) => getQuarter(invoice.invoiceDate) === quarter)),
    }),
  );
  return { period, quarters, total: sumInvoices(invoices), icpTotals: sumIcp(invoices), invoices };
}
