import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';

const VARIANTS = {
  primary: { fillClass: 'bg-primary', tone: 'onPrimary' },
  neutral: { fillClass: 'bg-surface-variant', tone: 'text' },
  accent: { fillClass: 'bg-accent', tone: 'onAccent' },
  success: { fillClass: 'bg-success-fill', tone: 'success' },
} as const;

interface IconTileProps {
  icon: IconName;
  variant?: keyof typeof VARIANTS;
}

export function IconTile({ icon, variant = 'primary' }: IconTileProps): ReactNode {
  const { fillClass, tone } = VARIANTS[variant];

  return (
    <View className={`h-11 w-11 items-center justify-center rounded-[14px] ${fillClass}`}>
      <Icon name={icon} tone={tone} />
    </View>
  );
}
