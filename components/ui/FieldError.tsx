import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { mergeClasses } from '@/theme/merge-classes';

import { Icon } from './Icon';
import { Text } from './Text';

interface FieldErrorProps {
  message: string | undefined;
  className?: string;
}

export function FieldError({ message, className }: FieldErrorProps): ReactNode {
  // iOS has no live regions.
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  if (!message) return null;

  return (
    <View accessible role="alert" className={mergeClasses('flex-row gap-1.5 px-1', className)}>
      <Icon name="alert-circle" size={16} tone="danger" />
      <Text variant="caption" tone="danger" className="flex-1">
        {message}
      </Text>
    </View>
  );
}
