import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GUTTER, TAB_BAR_HEIGHT, TAB_BAR_MARGIN } from '@/theme/layout';

/** The bottom padding that lets scrolled content clear the floating tab bar. */
export function useTabBarInset(): number {
  return Math.max(useSafeAreaInsets().bottom, TAB_BAR_MARGIN) + TAB_BAR_HEIGHT + GUTTER;
}
