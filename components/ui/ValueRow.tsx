import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { useLayout } from '@/hooks/use-layout';
import { usePressGuard } from '@/hooks/use-press-guard';

import { FieldError } from './FieldError';
import { Icon } from './Icon';
import { joinLabels } from './join-labels';
import { Text } from './Text';

interface ValueRowProps {
  label: string;
  value: string;
  /** Shown while `value` is empty. */
  placeholder?: string;
  error?: string;
  /** Without it, the row is read-only and has no chevron. */
  onPress?: () => unknown;
}

const ROW_CLASSES = 'min-h-[52px] flex-row items-center gap-2 px-3.5 py-3';

export function ValueRow({ label, value, placeholder, error, onPress }: ValueRowProps): ReactNode {
  const handlePress = usePressGuard(onPress);
  const { isLargeText } = useLayout();
  const accessibilityLabel = joinLabels(label, value || placeholder);
  const texts = (
    <View
      className={
        isLargeText ? 'flex-1' : 'flex-1 flex-row flex-wrap items-center justify-between gap-x-4'
      }
    >
      <Text tone="secondary" className="shrink">
        {label}
      </Text>
      <Text
        variant={value ? 'bodyStrong' : 'body'}
        tone={value ? 'text' : 'secondary'}
        numberOfLines={onPress ? 3 : undefined}
        className="max-w-full shrink"
      >
        {value || placeholder}
      </Text>
    </View>
  );

  return (
    <View>
      {onPress ? (
        <Pressable
          role="button"
          aria-label={accessibilityLabel}
          onPress={handlePress}
          className={`${ROW_CLASSES} active:bg-surface-active`}
        >
          {texts}
          <Icon name="chevron-forward" size={18} tone="secondary" />
        </Pressable>
      ) : (
        <View accessible aria-label={accessibilityLabel} className={ROW_CLASSES}>
          {texts}
        </View>
      )}
      <FieldError message={error} className="px-3.5 pb-3" />
    </View>
  );
}
