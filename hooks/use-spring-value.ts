import { useEffect } from 'react';
import { type SharedValue, useSharedValue, withSpring } from 'react-native-reanimated';

import { SOFT_SPRING } from '@/theme/layout';

/** A shared value that starts at `initialValue` and springs to each new `target`. */
export function useSpringValue(target: number, initialValue = target): SharedValue<number> {
  const value = useSharedValue(initialValue);

  useEffect(() => {
    value.set(withSpring(target, SOFT_SPRING));
  }, [target, value]);

  return value;
}
