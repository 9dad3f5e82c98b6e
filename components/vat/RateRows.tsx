import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { TextTile } from '@/components/ui/TextTile';
import { formatEuro } from '@/domain/money';
import { RATE_RETURN_BOXES, type ReturnBox, type VatTotals } from '@/domain/vat-overview';

interface RateRowsProps {
  totals: VatTotals;
}

const TAXED_RATES = [21, 9] as const;

/** Revenue and VAT per rate with its return box, 0% split by reason, and the total. */
export function RateRows({ totals }: RateRowsProps): ReactNode {
  const { t } = useTranslation();
  const formatBox = (box: ReturnBox | null): string =>
    box ? t('vatOverview.box', { box }) : t('vatOverview.noBox');

  return (
    <RowGroup>
      {TAXED_RATES.filter(
        (rate) => totals.rates[rate].baseCents || totals.rates[rate].vatCents,
      ).map((rate) => (
        <ListRow
          key={rate}
          leading={<TextTile text={RATE_RETURN_BOXES[rate]} />}
          title={t('vatOverview.rate', { rate })}
          subtitle={formatBox(RATE_RETURN_BOXES[rate])}
          amount={formatEuro(totals.rates[rate].baseCents)}
          amountCaption={formatEuro(totals.rates[rate].vatCents)}
        />
      ))}
      {totals.zeroRates.map(({ reason, box, baseCents }) => (
        <ListRow
          key={`${reason} ${box}`}
          leading={<TextTile text={box ?? '–'} />}
          title={t(`vatOverview.zeroRate.${reason}`)}
          subtitle={formatBox(box)}
          amount={formatEuro(baseCents)}
          amountCaption={formatEuro(0)}
        />
      ))}
      <ListRow
        leading={<IconTile icon="calculator-outline" />}
        title={t('vatOverview.total')}
        subtitle={t('vatOverview.invoiceCount', { count: totals.invoiceCount })}
        amount={formatEuro(totals.totalExclCents)}
        amountCaption={formatEuro(totals.totalVatCents)}
      />
    </RowGroup>
  );
}
