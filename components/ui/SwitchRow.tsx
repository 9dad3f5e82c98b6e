import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useSpringValue } from '@/hooks/use-spring-value';

import { RowContent } from './RowContent';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

const THUMB_TRAVEL = 20;

/** The whole row toggles, which gives a larger target than the system's Switch. */
export function SwitchRow({ title, subtitle, isOn, onChange }: SwitchRowProps): ReactNode {
  const thumbOffset = useSpringValue(isOn ? THUMB_TRAVEL : 0);
  const thumbStyle = useAnimatedStyle(() => ({ transform: [{ translateX: thumbOffset.get() }] }));

  return (
    <Pressable
      role="switch"
      aria-label={title}
      accessibilityHint={subtitle}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      className="min-h-[52px] flex-row items-center gap-3 px-3.5 py-2.5 active:bg-surface-active"
    >
      <RowContent title={title} subtitle={subtitle} maxLines={0} />
      <View
        className={`w-[50px] flex-row rounded-full p-[3px] ${isOn ? 'bg-primary' : 'bg-placeholder'}`}
      >
        <Animated.View style={thumbStyle}>
          <View className="h-6 w-6 rounded-full bg-surface" />
        </Animated.View>
      </View>
    </Pressable>
  );
}
