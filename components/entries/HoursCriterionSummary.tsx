import type { ReactNode } from 'react';

import { Badge } from '@/components/ui/Badge';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { SummaryCard } from '@/components/ui/SummaryCard';
import { Text } from '@/components/ui/Text';
import {
  calculateWeeklyHours,
  CRITERION_HUNDREDTHS,
  type HoursCriterion,
} from '@/domain/entries/hours-criterion';
import { formatHours } from '@/locales/format';
import { t } from '@/locales/i18n';

interface HoursCriterionSummaryProps {
  criterion: HoursCriterion;
}

/** A higher weekly figure is unrealistic, so the summary omits it. */
const MAX_WEEKLY_HOURS = 80;

function formatRemainingHours(criterion: HoursCriterion): string {
  const remaining = formatHours(criterion.remainingHundredths);
  if (criterion.remainingDayCount === 0) return t('entries.criterion.missed', { remaining });

  const weeklyHours = calculateWeeklyHours(criterion);
  return criterion.remainingDayCount <= 7 || weeklyHours > MAX_WEEKLY_HOURS
    ? t('entries.criterion.remaining', { remaining })
    : t('entries.criterion.remainingPerWeek', { remaining, weeklyHours });
}

export function HoursCriterionSummary({ criterion }: HoursCriterionSummaryProps): ReactNode {
  const { year, totalHundredths, remainingHundredths } = criterion;
  const isMet = remainingHundredths === 0;
  const percentage = Math.floor((totalHundredths * 100) / CRITERION_HUNDREDTHS);

  return (
    <SummaryCard
      label={t('entries.criterion.worked', { year })}
      amount={formatHours(totalHundredths)}
      caption={t('entries.criterion.target')}
      action={
        isMet ? (
          <Badge label={t('entries.criterion.met')} tone="success" icon="checkmark" />
        ) : (
          <Text variant="heading" tone="accent" isTabular>
            {t('entries.criterion.percentage', { percentage })}
          </Text>
        )
      }
    >
      <ProgressBar
        tone="accent"
        progress={totalHundredths / CRITERION_HUNDREDTHS}
        accessibilityLabel={t('entries.criterion.title')}
      />
      {!isMet && (
        <Text variant="caption" tone="onSummary">
          {formatRemainingHours(criterion)}
        </Text>
      )}
    </SummaryCard>
  );
}
