import type { ReactNode } from 'react';
import { Pressable } from 'react-native';

import { usePressGuard } from '@/hooks/use-press-guard';

import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';

interface ActionRowProps {
  icon: IconName;
  label: string;
  onPress: () => unknown;
  tone?: 'primary' | 'danger';
  isBusy?: boolean;
}

export function ActionRow({
  icon,
  label,
  onPress,
  tone = 'primary',
  isBusy = false,
}: ActionRowProps): ReactNode {
  const handlePress = usePressGuard(onPress);

  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isBusy}
      disabled={isBusy}
      onPress={handlePress}
      className="min-h-[52px] flex-row items-center gap-3 px-3.5 py-3 active:bg-surface-active"
    >
      {isBusy ? <Spinner tone={tone} /> : <Icon name={icon} size={24} tone={tone} />}
      <Text variant="bodyStrong" tone={tone} className="flex-1">
        {label}
      </Text>
    </Pressable>
  );
}
