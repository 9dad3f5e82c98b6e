import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { STATUS_FILL_CLASSES, type StatusTone } from './status-tones';
import { Text } from './Text';

export interface BadgeProps {
  label: string;
  tone?: StatusTone | 'neutral';
  icon?: IconName;
}

export function Badge({ label, tone = 'neutral', icon }: BadgeProps): ReactNode {
  const fillClass = tone === 'neutral' ? 'bg-surface-variant' : STATUS_FILL_CLASSES[tone];
  const textTone = tone === 'neutral' ? 'secondary' : tone;

  return (
    <View className="max-w-full flex-row">
      <View className={`shrink flex-row items-center gap-1 rounded-xl px-2 py-0.5 ${fillClass}`}>
        {icon && <Icon name={icon} size={12} tone={textTone} />}
        <Text variant="micro" tone={textTone} className="shrink">
          {label}
        </Text>
      </View>
    </View>
  );
}
