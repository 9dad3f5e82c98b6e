import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SummaryCard } from '@/components/ui/SummaryCard';
import { countDaysBetween, formatDate, getClockTime, getToday } from '@/domain/dates';
import { useSetting } from '@/hooks/use-setting';
import { useToday } from '@/hooks/use-today';

export function LastBackupCard(): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const [lastBackupAt] = useSetting('lastBackupAt');

  if (!lastBackupAt) {
    return (
      <SummaryCard
        label={t('backup.last.label')}
        amount={t('backup.last.none')}
        caption={t('backup.last.noneCaption')}
      />
    );
  }

  const date = getToday(new Date(lastBackupAt));
  const time = getClockTime(new Date(lastBackupAt));
  const count = countDaysBetween(date, today);

  return (
    <SummaryCard
      label={t('backup.last.label')}
      amount={formatDate(date)}
      caption={
        count > 0 ? t('backup.last.daysAgo', { count, time }) : t('backup.last.today', { time })
      }
    />
  );
}
