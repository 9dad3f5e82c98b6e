import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { mergeClasses } from '@/theme/merge-classes';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface ChipProps {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  icon?: IconName;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  isSelected = false,
  icon,
  accessibilityLabel = label,
}: ChipProps): ReactNode {
  const tone = isSelected ? 'onPrimary' : 'text';

  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-selected={isSelected}
      onPress={onPress}
      className="min-h-11 min-w-11 max-w-72 justify-center py-1 active:opacity-70"
    >
      <View
        className={mergeClasses(
          'flex-row items-center justify-center gap-1.5 rounded-full px-3.5 py-2',
          isSelected ? 'bg-primary' : 'bg-surface-variant',
        )}
      >
        {icon && <Icon name={icon} size={16} tone={tone} />}
        <Text variant="label" tone={tone} numberOfLines={1} className="shrink">
          {label}
        </Text>
      </View>
    </Pressable>
  );
}
