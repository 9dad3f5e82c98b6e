import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { formatEuro } from '@/domain/money';
import { SMALL_BUSINESS_LIMIT_CENTS } from '@/domain/small-business-limit';

interface SmallBusinessCardProps {
  year: number;
  revenueCents: number;
}

export function SmallBusinessCard({ year, revenueCents }: SmallBusinessCardProps): ReactNode {
  const { t } = useTranslation();
  const isExceeded = revenueCents > SMALL_BUSINESS_LIMIT_CENTS;
  const amount = formatEuro(Math.abs(SMALL_BUSINESS_LIMIT_CENTS - revenueCents));

  return (
    <Card className="gap-2">
      <Text variant="caption" tone="secondary">
        {t('vatOverview.smallBusiness.title')}
      </Text>
      <Text variant="section" isTabular className="-mt-1.5">
        {t('vatOverview.smallBusiness.progress', {
          revenue: formatEuro(revenueCents),
          limit: formatEuro(SMALL_BUSINESS_LIMIT_CENTS),
        })}
      </Text>
      <ProgressBar
        progress={revenueCents / SMALL_BUSINESS_LIMIT_CENTS}
        tone={isExceeded ? 'danger' : 'primary'}
        accessibilityLabel={t('vatOverview.smallBusiness.title')}
      />
      <Text variant="caption" tone={isExceeded ? 'danger' : 'text'}>
        {t(`vatOverview.smallBusiness.${isExceeded ? 'exceeded' : 'remaining'}`, { amount, year })}
      </Text>
      <Text variant="caption" tone="secondary">
        {t('vatOverview.smallBusiness.basis')}
      </Text>
    </Card>
  );
}
