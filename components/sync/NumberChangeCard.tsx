import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SummaryCard } from '@/components/ui/SummaryCard';

interface NumberChangeCardProps {
  oldNumber: string;
  newNumber: string;
}

export function NumberChangeCard({ oldNumber, newNumber }: NumberChangeCardProps): ReactNode {
  const { t } = useTranslation();
  return (
    <SummaryCard
      label={t('sync.numberConflict.newNumber')}
      amount={newNumber}
      caption={t('sync.numberConflict.oldNumber', { number: oldNumber })}
    />
  );
}
