import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLayout } from '@/hooks/use-layout';
import { GUTTER, SHADOWS } from '@/theme/layout';

import { StackHeader, type StackHeaderProps } from './StackHeader';

interface StackScreenProps extends StackHeaderProps {
  /** Stays at the bottom: above the keyboard, or behind it in a short window. */
  footer?: ReactNode;
  /** Pass `false` for a body that scrolls itself. It then has no padding and no maximum width. */
  isScrollable?: boolean;
  children: ReactNode;
}

/** The margin beneath the focused input for the rest of its card and its error message. */
const FOCUSED_INPUT_MARGIN = 56;

export function StackScreen({
  footer,
  isScrollable = true,
  children,
  ...header
}: StackScreenProps): ReactNode {
  const { top, bottom } = useSafeAreaInsets();
  const { isShort } = useLayout();
  const [footerHeight, setFooterHeight] = useState(0);
  const footerPadding = Math.max(bottom, GUTTER);
  // The keyboard covers the safe area, so that part of the footer's padding slides behind it.
  const hiddenPadding = footerPadding - GUTTER;
  const heightAboveKeyboard = footer && !isShort ? footerHeight - hiddenPadding : 0;

  return (
    <View className="flex-1 bg-background" style={{ paddingTop: top }}>
      <StackHeader {...header} />
      {isScrollable ? (
        <KeyboardAwareScrollView
          bottomOffset={FOCUSED_INPUT_MARGIN + heightAboveKeyboard}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{ flexGrow: 1, paddingBottom: GUTTER + (footer ? 0 : bottom) }}
        >
          <View className="w-full max-w-readable grow gap-3 self-center px-4">{children}</View>
        </KeyboardAwareScrollView>
      ) : (
        <View className="flex-1">{children}</View>
      )}
      {!!footer && (
        <KeyboardStickyView enabled={!isShort} offset={{ opened: hiddenPadding }}>
          <View
            className="border-t border-divider bg-surface"
            style={{ ...SHADOWS.footer, paddingBottom: footerPadding }}
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          >
            <View className="w-full max-w-readable gap-3 self-center px-4 pt-3.5">{footer}</View>
          </View>
        </KeyboardStickyView>
      )}
    </View>
  );
}
