import { Children, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { useLayout } from '@/hooks/use-layout';

interface ColumnsProps {
  children: ReactNode;
}

/** Places buttons or fields side by side in equal columns, or stacks them when text is large. */
export function Columns({ children }: ColumnsProps): ReactNode {
  const { isLargeText } = useLayout();

  return (
    <View className={isLargeText ? 'gap-3' : 'flex-row gap-3'}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child) => (
          <View key={child.key} className={isLargeText ? 'w-full' : 'flex-1'}>
            {child}
          </View>
        ))}
    </View>
  );
}
