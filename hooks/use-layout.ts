import { useWindowDimensions } from 'react-native';

import { LARGE_FONT_SCALE, SPLIT_VIEW_MIN_WIDTH } from '@/theme/layout';

interface Layout {
  isWide: boolean;
  isLargeText: boolean;
}

export function useLayout(): Layout {
  const { width, fontScale } = useWindowDimensions();
  return { isWide: width >= SPLIT_VIEW_MIN_WIDTH, isLargeText: fontScale >= LARGE_FONT_SCALE };
}
