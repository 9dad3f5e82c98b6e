import type { ReactNode } from 'react';
import { View } from 'react-native';

import { mergeClasses } from '@/theme/merge-classes';

import { Divider } from './Divider';

interface RowGroupItemProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row of a RowGroup, for virtualized lists, which render their rows separately. */
export function RowGroupItem({ isFirst, isLast, children }: RowGroupItemProps): ReactNode {
  return (
    <View
      className={mergeClasses(
        'overflow-hidden bg-surface',
        isFirst && 'rounded-t-2xl',
        isLast && 'rounded-b-2xl',
      )}
    >
      {!isFirst && <Divider />}
      {children}
    </View>
  );
}
