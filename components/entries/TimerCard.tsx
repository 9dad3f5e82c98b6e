import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { formatWeekday, getClockTime, getToday } from '@/domain/dates';
import { formatElapsedTime, type RunningTimer } from '@/domain/entries/timer';
import { useElapsedSeconds, useTimerActions } from '@/hooks/entries/use-timer';
import { useToday } from '@/hooks/use-today';

interface TimerCardProps {
  timer: RunningTimer;
  onStop: () => Promise<void>;
}

export function TimerCard({ timer, onStop }: TimerCardProps): ReactNode {
  const { t } = useTranslation();
  const { discard } = useTimerActions();
  const today = useToday();
  const elapsedSeconds = useElapsedSeconds(timer.startedAt);
  const startInstant = new Date(timer.startedAt);
  const startDate = getToday(startInstant);
  const startTime = getClockTime(startInstant);
  const time = startDate === today ? startTime : `${formatWeekday(startDate)} ${startTime}`;

  return (
    <Card className="flex-row flex-wrap items-center gap-2 border-2 border-accent py-2.5 pl-4 pr-3">
      <View accessible role="timer" className="max-w-full grow">
        <Text variant="heading" isTabular>
          {formatElapsedTime(elapsedSeconds)}
        </Text>
        <Text variant="caption" tone="secondary">
          {t('entries.timer.runningSince', { time })}
        </Text>
      </View>
      <View className="ml-auto flex-row items-center gap-1">
        <IconButton
          variant="ghost"
          icon="trash-outline"
          accessibilityLabel={t('entries.timer.discard')}
          onPress={() => discard(timer)}
        />
        <Button
          size="small"
          label={t('entries.timer.stop')}
          accessibilityLabel={t('entries.timer.stopLabel')}
          onPress={onStop}
        />
      </View>
    </Card>
  );
}
