import type { ReactNode } from 'react';
import { View } from 'react-native';

import { mergeClasses } from '@/theme/merge-classes';

import { Text } from './Text';

interface SectionHeaderProps {
  title: string;
  subtotal?: string;
  className?: string;
}

export function SectionHeader({ title, subtotal, className }: SectionHeaderProps): ReactNode {
  return (
    <View
      className={mergeClasses(
        'flex-row flex-wrap items-baseline justify-between gap-x-3 px-1 pt-1.5',
        className,
      )}
    >
      <Text role="heading" variant="section" className="shrink">
        {title}
      </Text>
      {!!subtotal && (
        <Text variant="caption" tone="secondary" className="shrink">
          {subtotal}
        </Text>
      )}
    </View>
  );
}
