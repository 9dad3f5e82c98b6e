import { RATE_RETURN_BOXES, type VatOverview, type VatTotals } from '@/domain/vat-overview';
import { t } from '@/locales/i18n';
import { markup, type Markup } from '@/templates/markup';

import { getQuarterLabel } from './labels';
import { renderAmount, renderSection } from './section';

/** A table with a column per quarter, whose rows each pick one amount from the totals. */
function renderQuarterSection(title: string, overview: VatOverview, rows: Markup[]): Markup | null {
  const quarterLabels = overview.quarters.map(({ quarter }) => getQuarterLabel(quarter));
  const headers = {
    texts: [t('documents.column.description'), t('documents.column.box')],
    amounts: [...quarterLabels, t('documents.total')],
  };
  return renderSection(title, headers, rows);
}

function renderQuarterCells(
  { quarters, total }: VatOverview,
  label: string,
  box: string,
  getCents: (totals: VatTotals) => number,
): Markup {
  return markup`
    <td class="label">${label}</td>
    <td class="nowrap">${box}</td>
    ${[...quarters, total].map(getCents).map(renderAmount)}`;
}

export function renderRates(overview: VatOverview): Markup | null {
  const rateRows = ([21, 9] as const).flatMap((rate) => {
    const box = RATE_RETURN_BOXES[rate];
    const revenueLabel = t('documents.vatOverview.rateRevenue', { rate });
    const vatLabel = t('documents.vatOverview.rateVat', { rate });
    return [
      renderQuarterCells(overview, revenueLabel, box, ({ rates }) => rates[rate].baseCents),
      renderQuarterCells(overview, vatLabel, box, ({ rates }) => rates[rate].vatCents),
    ];
  });
  const zeroRateLabel = t('documents.vatOverview.zeroRateRevenue');
  const zeroRateRow = renderQuarterCells(
    overview,
    zeroRateLabel,
    '',
    ({ rates }) => rates[0].baseCents,
  );
  const totalRows = [
    renderQuarterCells(
      overview,
      t('documents.vatOverview.totalExcl'),
      '',
      (sum) => sum.totalExclCents,
    ),
    renderQuarterCells(
      overview,
      t('documents.vatOverview.totalVat'),
      '',
      (sum) => sum.totalVatCents,
    ),
    renderQuarterCells(overview, t('documents.vatOverview.totalIncl'), '', (sum) => sum.totalCents),
  ];
  return renderQuarterSection(t('documents.vatOverview.perRate'), overview, [
    ...[...rateRows, zeroRateRow].map((cells) => markup`<tr>${cells}</tr>`),
    ...totalRows.map((cells) => markup`<tr class="sum">${cells}</tr>`),
  ]);
}

export function renderZeroRates(overview: VatOverview): Markup | null {
  const rows = overview.total.zeroRates.map(({ reason, box }) => {
    const cells = renderQuarterCells(
      overview,
      t(`documents.zeroRate.${reason}.name`),
      box ?? t('documents.vatOverview.noBox'),
      ({ zeroRates }) =>
        zeroRates.find((item) => item.reason === reason && item.box === box)?.baseCents ?? 0,
    );
    return markup`<tr>${cells}</tr>`;
  });
  return renderQuarterSection(t('documents.vatOverview.zeroRateRevenue'), overview, rows);
}
