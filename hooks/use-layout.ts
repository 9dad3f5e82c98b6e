import { useWindowDimensions } from 'react-native';

import {
  LARGE_FONT_SCALE,
  NARROW_WINDOW_WIDTH,
  SHORT_WINDOW_HEIGHT,
  SPLIT_VIEW_MIN_WIDTH,
} from '@/theme/layout';

interface Layout {
  isWide: boolean;
  isNarrow: boolean;
  /** A phone in landscape, or a split screen. */
  isShort: boolean;
  isLargeText: boolean;
}

export function useLayout(): Layout {
  const { width, height, fontScale } = useWindowDimensions();
  return {
    isNarrow: width < NARROW_WINDOW_WIDTH,
    isWide: width >= SPLIT_VIEW_MIN_WIDTH,
    isShort: height < SHORT_WINDOW_HEIGHT,
    isLargeText: fontScale >= LARGE_FONT_SCALE,
  };
}
