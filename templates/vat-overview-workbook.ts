import { getQuarter } from '@/domain/dates';
import {
  getRateTotal,
  getZeroRateBox,
  RATE_RETURN_BOXES,
  type RateTotal,
  type VatOverview,
  type VatOverviewInvoice,
  type VatTotals,
} from '@/domain/vat-overview';
import { t } from '@/locales/i18n';
import type { VatRate } from '@/types/records';

import { getDocumentTypeName } from './invoice/title';
import { getQuarterLabel, getVatOverviewTitle } from './vat-overview/labels';
import {
  createDateCell,
  createEuroCell,
  createTextCell,
  writeWorkbook,
  type Cell,
  type Sheet,
} from './workbook';

const TAXED_RATES = [21, 9] as const;

function getAmountHeaders(): string[] {
  return [
    ...TAXED_RATES.flatMap((rate) => [
      `${t('documents.vatOverview.rateRevenue', { rate })} (${RATE_RETURN_BOXES[rate]})`,
      `${t('documents.vatOverview.rateVat', { rate })} (${RATE_RETURN_BOXES[rate]})`,
    ]),
    t('documents.vatOverview.zeroRateRevenue'),
    t('documents.vatOverview.totalExcl'),
    t('documents.vatOverview.totalVat'),
    t('documents.vatOverview.totalIncl'),
  ];
}

function createAmountCells(
  totals: VatTotals | VatOverviewInvoice,
  getRate: (vatRate: VatRate) => RateTotal,
): Cell[] {
  return [
    ...TAXED_RATES.map(getRate).flatMap((rate) => [rate.baseCents, rate.vatCents]),
    getRate(0).baseCents,
    totals.totalExclCents,
    totals.totalVatCents,
    totals.totalCents,
  ].map(createEuroCell);
}

function createTotalsRow(label: string, totals: VatTotals): (Cell | null)[] {
  return [createTextCell(label), ...createAmountCells(totals, (rate) => totals.rates[rate])];
}

function buildQuarterSheet(overview: VatOverview): Sheet {
  return {
    name: getVatOverviewTitle(overview),
    headers: [t('documents.column.quarter'), ...getAmountHeaders()],
    rows: [
      ...overview.quarters.map((totals) =>
        createTotalsRow(getQuarterLabel(totals.quarter), totals),
      ),
      createTotalsRow(t('documents.total'), overview.total),
    ],
  };
}

function buildInvoiceSheet({ invoices }: VatOverview): Sheet {
  return {
    name: t('documents.vatOverview.invoices'),
    headers: [
      t('documents.column.number'),
      t('documents.column.type'),
      t('documents.invoice.invoiceDate'),
      t('documents.column.quarter'),
      t('documents.column.client'),
      t('documents.vatId'),
      ...getAmountHeaders(),
      t('documents.column.zeroRateReason'),
      t('documents.column.zeroRateBox'),
      t('documents.column.creditOf'),
      t('documents.column.paidOn'),
    ],
    rows: invoices.map((invoice) => [
      createTextCell(invoice.number),
      createTextCell(getDocumentTypeName(invoice)),
      createDateCell(invoice.invoiceDate),
      createTextCell(getQuarterLabel(getQuarter(invoice.invoiceDate))),
      createTextCell(invoice.clientSnapshot.name),
      createTextCell(invoice.clientSnapshot.vatId),
      ...createAmountCells(invoice, (rate) => getRateTotal(invoice, rate)),
      createTextCell(
        invoice.zeroRateReason && t(`documents.zeroRate.${invoice.zeroRateReason}.name`),
      ),
      createTextCell(getZeroRateBox(invoice)),
      createTextCell(invoice.creditOfNumber),
      createDateCell(invoice.paidOn),
    ]),
  };
}

function buildZeroRateSheet({ quarters }: VatOverview): Sheet {
  return {
    name: t('documents.vatOverview.zeroRateRevenue'),
    headers: [
      t('documents.column.quarter'),
      t('documents.column.zeroRateReason'),
      t('documents.column.box'),
      t('documents.column.revenue'),
    ],
    rows: quarters.flatMap(({ quarter, zeroRates }) =>
      zeroRates.map(({ reason, box, baseCents }) => [
        createTextCell(getQuarterLabel(quarter)),
        createTextCell(t(`documents.zeroRate.${reason}.name`)),
        createTextCell(box ?? t('documents.vatOverview.noBox')),
        createEuroCell(baseCents),
      ]),
    ),
  };
}

function buildIcpSheet({ icpTotals }: VatOverview): Sheet {
  return {
    name: t('documents.vatOverview.icp'),
    headers: [
      t('documents.column.quarter'),
      t('documents.vatId'),
      t('documents.column.client'),
      t('documents.column.supplyStart'),
      t('documents.column.supplyEnd'),
      t('documents.column.revenue'),
    ],
    rows: icpTotals.map((total) => [
      createTextCell(getQuarterLabel(total.quarter)),
      createTextCell(total.vatId),
      createTextCell(total.clientName),
      createDateCell(total.supplyStart),
      createDateCell(total.supplyEnd),
      createEuroCell(total.baseCents),
    ]),
  };
}

/** The quarters and the invoices, then the 0% split and the ICP totals if there are any. */
export function buildVatOverviewWorkbook(overview: VatOverview): Uint8Array {
  const optionalSheets = [buildZeroRateSheet(overview), buildIcpSheet(overview)];
  return writeWorkbook([
    buildQuarterSheet(overview),
    buildInvoiceSheet(overview),
    ...optionalSheets.filter((sheet) => sheet.rows.length > 0),
  ]);
}
