import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useLayout } from '@/hooks/use-layout';
import { mergeClasses } from '@/theme/merge-classes';

import { Text } from './Text';

export interface RowContentProps {
  title: string;
  subtitle?: string;
  amount?: string;
  amountCaption?: string;
  badge?: ReactNode;
  /** The number of lines after which the title and the subtitle are truncated. 0 shows all. */
  maxLines?: number;
}

/** The texts of a row. The amount moves beneath the title when there is no room beside it. */
export function RowContent({
  title,
  subtitle,
  amount,
  amountCaption,
  badge,
  maxLines = 2,
}: RowContentProps): ReactNode {
  const { isLargeText } = useLayout();
  const lineCount = isLargeText ? maxLines * 2 : maxLines;

  return (
    <View className="flex-1 flex-row flex-wrap items-center gap-x-2 gap-y-1">
      {/* No `shrink`: Yoga gives a sole child that grows and shrinks no width, so nothing wraps. */}
      <View className={mergeClasses('max-w-full grow', isLargeText ? 'w-full' : 'w-24')}>
        <Text variant="bodyStrong" numberOfLines={lineCount}>
          {title}
        </Text>
        {!!subtitle && (
          <Text variant="caption" tone="secondary" numberOfLines={lineCount}>
            {subtitle}
          </Text>
        )}
      </View>
      {!!(amount || badge) && (
        <View
          className={mergeClasses(
            'max-w-full gap-0.5',
            isLargeText ? 'items-start' : 'ml-auto items-end',
          )}
        >
          {!!amount && (
            <Text variant="bodyStrong" isTabular>
              {amount}
            </Text>
          )}
          {!!amountCaption && (
            <Text variant="caption" tone="secondary" isTabular>
              {amountCaption}
            </Text>
          )}
          {badge}
        </View>
      )}
    </View>
  );
}
