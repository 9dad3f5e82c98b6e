import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { SHADOWS } from '@/theme/layout';
import { mergeClasses } from '@/theme/merge-classes';

export function Card({ className, style, ...props }: ViewProps): ReactNode {
  return (
    <View
      className={mergeClasses('rounded-2xl bg-surface p-4', className)}
      style={[SHADOWS.card, style]}
      {...props}
    />
  );
}
