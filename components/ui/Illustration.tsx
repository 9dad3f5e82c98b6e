import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';

export interface IllustrationProps {
  icon: IconName;
  accentIcon?: IconName;
}

export function Illustration({ icon, accentIcon }: IllustrationProps): ReactNode {
  return (
    <View className="h-32 w-32 items-center justify-center self-center rounded-[40px] bg-surface-variant">
      <Icon name={icon} size={68} tone="primary" />
      {accentIcon && (
        <View className="absolute -bottom-2 -right-2.5 h-11 w-11 items-center justify-center rounded-[14px] bg-accent">
          <Icon name={accentIcon} size={20} tone="onAccent" />
        </View>
      )}
    </View>
  );
}
