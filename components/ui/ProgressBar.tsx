import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useTheme } from '@/context/ThemeProvider';
import { useSpringValue } from '@/hooks/use-spring-value';

interface ProgressBarProps {
  /** From 0 to 1. Values outside that range are clamped. */
  progress: number;
  accessibilityLabel: string;
  /** `accent` is for a bar on a SummaryCard. */
  tone?: 'primary' | 'accent' | 'danger';
}

export function ProgressBar({
  progress,
  accessibilityLabel,
  tone = 'primary',
}: ProgressBarProps): ReactNode {
  const { colors } = useTheme();
  const percentage = Math.min(Math.max(progress, 0), 1) * 100;
  const width = useSpringValue(percentage);
  const fillStyle = useAnimatedStyle(() => ({ width: `${width.get()}%` }));

  return (
    <View
      accessible
      role="progressbar"
      aria-label={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.floor(percentage)}
      className={`h-2 flex-row overflow-hidden rounded-full ${tone === 'accent' ? 'bg-scrim' : 'bg-surface-variant'}`}
    >
      <Animated.View style={[{ backgroundColor: colors[tone], borderRadius: 4 }, fillStyle]} />
    </View>
  );
}
