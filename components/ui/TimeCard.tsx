import { type ReactNode, useState } from 'react';
import { Pressable, View } from 'react-native';

import { SHADOWS } from '@/theme/layout';
import { mergeClasses } from '@/theme/merge-classes';
import type { ClockTime } from '@/types/records';

import { Badge } from './Badge';
import { DateTimePrompt } from './DateTimePrompt';
import { joinLabels } from './join-labels';
import { Text } from './Text';

interface TimeCardProps {
  label: string;
  /** `''` while no time is chosen. */
  value: ClockTime;
  onChange: (time: ClockTime) => void;
  badgeLabel?: string;
  isInvalid?: boolean;
}

const EMPTY_TIME = '--:--';
const DEFAULT_PICKER_TIME = '09:00';

export function TimeCard({
  label,
  value,
  onChange,
  badgeLabel,
  isInvalid = false,
}: TimeCardProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <Pressable
        role="button"
        aria-label={joinLabels(label, value, badgeLabel)}
        onPress={() => setIsOpen(true)}
        style={SHADOWS.card}
        className={mergeClasses(
          'grow justify-between rounded-2xl border-2 bg-surface px-3 py-2.5 active:bg-surface-active',
          isInvalid ? 'border-danger' : 'border-surface',
        )}
      >
        <View className="min-h-5 flex-row flex-wrap items-center justify-between gap-x-2">
          <Text variant="caption" tone="secondary">
            {label}
          </Text>
          {!!badgeLabel && <Badge label={badgeLabel} tone="info" />}
        </View>
        <Text variant="amount" tone={value ? 'text' : 'secondary'}>
          {value || EMPTY_TIME}
        </Text>
      </Pressable>
      {isOpen && (
        <DateTimePrompt
          title={label}
          mode="time"
          initialValue={value || DEFAULT_PICKER_TIME}
          onConfirm={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
