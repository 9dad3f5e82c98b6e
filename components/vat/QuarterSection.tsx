import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Sheet } from '@/components/ui/Sheet';
import { TextTile } from '@/components/ui/TextTile';
import { getYear, type Quarter } from '@/domain/dates';
import { formatEuro } from '@/domain/money';
import type { VatOverview } from '@/domain/vat-overview';

import { IcpSection } from './IcpSection';
import { RateRows } from './RateRows';

interface QuarterSectionProps {
  overview: VatOverview;
}

/** One row per quarter, which opens the figures for that quarter's return. */
export function QuarterSection({ overview }: QuarterSectionProps): ReactNode {
  const { t } = useTranslation();
  const [openQuarter, setOpenQuarter] = useState<Quarter | null>(null);
  const openTotals = overview.quarters.find(({ quarter }) => quarter === openQuarter);

  return (
    <>
      <SectionHeader title={t('vatOverview.perQuarter')} subtotal={t('vatOverview.columns')} />
      <RowGroup>
        {overview.quarters.map(({ quarter, invoiceCount, totalExclCents, totalVatCents }) => (
          <ListRow
            key={quarter}
            leading={<TextTile text={t('documents.vatOverview.quarter', { quarter })} />}
            title={t(`vatOverview.months.q${quarter}`)}
            subtitle={t('vatOverview.invoiceCount', { count: invoiceCount })}
            amount={formatEuro(totalExclCents)}
            amountCaption={formatEuro(totalVatCents)}
            hasChevron
            onPress={() => setOpenQuarter(quarter)}
          />
        ))}
      </RowGroup>
      {openTotals && (
        <Sheet
          isOpen
          title={t('vatOverview.quarterTitle', {
            quarter: openTotals.quarter,
            year: getYear(overview.period.from),
          })}
          onClose={() => setOpenQuarter(null)}
        >
          <SectionHeader title={t('vatOverview.perRate')} subtotal={t('vatOverview.columns')} />
          <RateRows totals={openTotals} />
          <IcpSection
            icpTotals={overview.icpTotals.filter(({ quarter }) => quarter === openQuarter)}
          />
        </Sheet>
      )}
    </>
  );
}
