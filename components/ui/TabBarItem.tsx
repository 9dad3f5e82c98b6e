import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useSpringValue } from '@/hooks/use-spring-value';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface TabBarItemProps {
  label: string;
  icon: IconName;
  isSelected: boolean;
  onPress: () => void;
}

export function TabBarItem({ label, icon, isSelected, onPress }: TabBarItemProps): ReactNode {
  const tone = isSelected ? 'primary' : 'secondary';
  const underlineScale = useSpringValue(isSelected ? 1 : 0);
  const underlineStyle = useAnimatedStyle(() => ({
    transform: [{ scaleX: underlineScale.get() }],
  }));

  return (
    <Pressable
      role="tab"
      aria-label={label}
      aria-selected={isSelected}
      onPress={onPress}
      className="flex-1 items-center justify-center gap-0.5 active:opacity-60"
    >
      <Icon name={icon} size={24} tone={tone} />
      <View className="gap-0.5">
        <Text
          variant="micro"
          tone={tone}
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
          className={isSelected ? undefined : 'font-inter-medium'}
        >
          {label}
        </Text>
        <Animated.View style={underlineStyle}>
          <View className="h-0.5 rounded-full bg-primary" />
        </Animated.View>
      </View>
    </Pressable>
  );
}
