import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useLayout } from '@/hooks/use-layout';
import { useSpringValue } from '@/hooks/use-spring-value';

import { RadioRow } from './RadioRow';
import { RowGroup } from './RowGroup';
import { Text } from './Text';

interface SegmentedControlProps<Value> {
  accessibilityLabel: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** With large text the segments no longer fit side by side, and become radio rows. */
export function SegmentedControl<Value extends string | number>({
  accessibilityLabel,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const { isLargeText } = useLayout();
  const selectedIndex = options.findIndex((option) => option.value === value);
  const segmentPercentage = 100 / options.length;
  const thumbIndex = useSpringValue(selectedIndex);
  const thumbStyle = useAnimatedStyle(() => ({
    left: `${thumbIndex.get() * segmentPercentage}%`,
    width: `${segmentPercentage}%`,
  }));

  if (isLargeText) {
    return (
      <View role="radiogroup" aria-label={accessibilityLabel}>
        <RowGroup>
          {options.map((option) => (
            <RadioRow
              key={option.value}
              title={option.label}
              isSelected={option.value === value}
              onPress={() => onChange(option.value)}
            />
          ))}
        </RowGroup>
      </View>
    );
  }

  return (
    <View
      role="radiogroup"
      aria-label={accessibilityLabel}
      className="flex-row rounded-[14px] bg-surface-variant"
    >
      {selectedIndex >= 0 && (
        <Animated.View style={[styles.thumb, thumbStyle]}>
          <View className="m-[3px] flex-1 rounded-[11px] bg-thumb" />
        </Animated.View>
      )}
      {options.map((option) => (
        <Pressable
          key={option.value}
          role="radio"
          aria-label={option.label}
          aria-checked={option.value === value}
          onPress={() => onChange(option.value)}
          className="min-h-[46px] flex-1 items-center justify-center px-2 py-1.5 active:opacity-70"
        >
          <Text
            variant="label"
            tone={option.value === value ? 'text' : 'secondary'}
            className="text-center"
          >
            {option.label}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ thumb: { position: 'absolute', top: 0, bottom: 0 } });
