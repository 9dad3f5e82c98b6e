import type { ReactNode } from 'react';
import { Pressable } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { usePressGuard } from '@/hooks/use-press-guard';
import { SHADOWS } from '@/theme/layout';

interface ActionTileProps {
  icon: IconName;
  label: string;
  accessibilityLabel?: string;
  onPress: () => unknown;
}

export function ActionTile({
  icon,
  label,
  accessibilityLabel = label,
  onPress,
}: ActionTileProps): ReactNode {
  const handlePress = usePressGuard(onPress);

  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      onPress={handlePress}
      className="items-center gap-1 rounded-2xl bg-surface px-1 py-3 active:bg-surface-active"
      style={SHADOWS.card}
    >
      <Icon name={icon} size={24} tone="primary" />
      <Text variant="captionStrong" tone="primary" className="text-center">
        {label}
      </Text>
    </Pressable>
  );
}
