import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useLayout } from '@/hooks/use-layout';

import { joinLabels } from './join-labels';
import { Text } from './Text';

interface SummaryCardProps {
  label: string;
  amount: string;
  caption?: string;
  /** An accent Button or a Badge. */
  action?: ReactNode;
  children?: ReactNode;
}

export function SummaryCard({
  label,
  amount,
  caption,
  action,
  children,
}: SummaryCardProps): ReactNode {
  const { isNarrow } = useLayout();

  return (
    <View className="gap-3 rounded-3xl bg-summary px-[18px] py-4">
      <View className="flex-row flex-wrap items-center justify-between gap-3">
        <View accessible aria-label={joinLabels(label, amount, caption)} className="shrink">
          <Text variant="caption" tone="onSummarySecondary">
            {label}
          </Text>
          <Text variant={isNarrow ? 'heading' : 'amount'} isTabular tone="onSummary">
            {amount}
          </Text>
          {!!caption && (
            <Text variant="caption" tone="onSummarySecondary">
              {caption}
            </Text>
          )}
        </View>
        {action}
      </View>
      {children}
    </View>
  );
}
