import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from './Button';
import type { IconName } from './Icon';
import { Illustration, type IllustrationProps } from './Illustration';
import { Text } from './Text';

export interface EmptyStateProps extends IllustrationProps {
  title: string;
  message: string;
  action?: { label: string; icon?: IconName; onPress: () => unknown };
  children?: ReactNode;
}

export function EmptyState({
  icon,
  accentIcon,
  title,
  message,
  action,
  children,
}: EmptyStateProps): ReactNode {
  return (
    <View className="w-full max-w-md grow items-center justify-center gap-5 self-center px-4 py-8">
      <Illustration icon={icon} accentIcon={accentIcon} />
      <View className="w-full gap-2 pt-1">
        <Text role="heading" variant="heading" className="text-center">
          {title}
        </Text>
        <Text tone="secondary" className="text-center">
          {message}
        </Text>
      </View>
      {action && <Button {...action} className="min-w-40 px-6" />}
      {children}
    </View>
  );
}
