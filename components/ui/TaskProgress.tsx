import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from './Button';
import { ProgressBar } from './ProgressBar';
import { Text } from './Text';

interface TaskProgressProps {
  label: string;
  /** From 0 to 1. */
  progress: number;
  onCancel: () => void;
}

/** Replaces a footer's buttons while long work runs. */
export function TaskProgress({ label, progress, onCancel }: TaskProgressProps): ReactNode {
  const { t } = useTranslation();

  return (
    <View className="gap-3">
      <View className="flex-row items-center justify-between gap-3">
        <Text variant="bodyStrong" className="shrink">
          {label}
        </Text>
        <Text tone="secondary" isTabular>{`${Math.floor(progress * 100)}%`}</Text>
      </View>
      <ProgressBar progress={progress} accessibilityLabel={label} />
      <Button variant="secondary" label={t('common.cancel')} onPress={onCancel} />
    </View>
  );
}
