import type { ReactNode } from 'react';
import { View } from 'react-native';

import { mergeClasses } from '@/theme/merge-classes';

import { Icon } from './Icon';
import { Text } from './Text';

interface FieldErrorProps {
  message: string | undefined;
  className?: string;
}

export function FieldError({ message, className }: FieldErrorProps): ReactNode {
  if (!message) return null;

  return (
    <View
      accessible
      role="alert"
      aria-live="polite"
      className={mergeClasses('flex-row gap-1.5 px-1', className)}
    >
      <Icon name="alert-circle" size={16} tone="danger" />
      <Text variant="caption" tone="danger" className="flex-1">
        {message}
      </Text>
    </View>
  );
}
