import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTabBarInset } from '@/hooks/use-tab-bar-inset';

import { Text } from './Text';

interface TabScreenProps {
  title: string;
  action?: ReactNode;
  /** Pass `false` for a list that scrolls itself, and pad that list with `useTabBarInset`. */
  isScrollable?: boolean;
  children?: ReactNode;
}

export function TabScreen({
  title,
  action,
  isScrollable = true,
  children,
}: TabScreenProps): ReactNode {
  const { top } = useSafeAreaInsets();
  const tabBarInset = useTabBarInset();

  return (
    <View className="flex-1 bg-background" style={{ paddingTop: top }}>
      <View className="min-h-[68px] flex-row items-center gap-2 px-5 py-3">
        <Text role="heading" variant="title" numberOfLines={1} className="flex-1">
          {title}
        </Text>
        {action}
      </View>
      {isScrollable ? (
        <ScrollView contentContainerClassName="grow">
          <View className="grow gap-3 px-4" style={{ paddingBottom: tabBarInset }}>
            {children}
          </View>
        </ScrollView>
      ) : (
        <View className="flex-1">{children}</View>
      )}
    </View>
  );
}
