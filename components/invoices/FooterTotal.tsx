import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FooterResult } from '@/components/ui/FooterResult';
import { formatEuro } from '@/domain/money';
import type { VatBreakdown } from '@/types/invoice';

interface FooterTotalProps {
  label: string;
  totals: VatBreakdown;
}

export function FooterTotal({ label, totals }: FooterTotalProps): ReactNode {
  const { t } = useTranslation();
  const caption =
    totals.totalVatCents === 0
      ? t('invoiceEditor.totalWithoutVat')
      : t('invoiceEditor.totalVat', { amount: formatEuro(totals.totalVatCents) });

  return <FooterResult label={label} caption={caption} amount={formatEuro(totals.totalCents)} />;
}
