import { type ReactNode, useEffect, useLayoutEffect } from 'react';
import { AccessibilityInfo, Keyboard, Pressable, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBackButton } from '@/hooks/use-back-button';
import { useSpringValue } from '@/hooks/use-spring-value';
import { GUTTER } from '@/theme/layout';

import { Portal } from './Portal';

interface OverlayProps {
  position: 'bottom' | 'center';
  maxWidth?: number;
  isFullHeight?: boolean;
  accessibilityLabel: string;
  /** Called for a tap on the scrim, Android's back button and VoiceOver's escape gesture. */
  onClose: () => void;
  children: ReactNode;
}

/** A panel above a scrim, shown while it is mounted. Sheet and Dialog are built on it. */
export function Overlay({
  position,
  maxWidth,
  isFullHeight = false,
  accessibilityLabel,
  onClose,
  children,
}: OverlayProps): ReactNode {
  const { top, bottom, left, right } = useSafeAreaInsets();
  const isCentered = position === 'center';
  const progress = useSpringValue(1, 0);
  const scrimStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const panelStyle = useAnimatedStyle(() => ({
    opacity: Math.min(progress.get() * 2, 1),
    transform: [{ translateY: Math.max(1 - progress.get(), 0) * (isCentered ? 24 : 240) }],
  }));

  useBackButton(onClose);
  useLayoutEffect(() => Keyboard.dismiss(), []);
  // A portal is no native window, so a screen reader does not notice that it opened.
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(accessibilityLabel);
  }, [accessibilityLabel]);

  return (
    <Portal>
      <Animated.View style={[StyleSheet.absoluteFill, scrimStyle]}>
        <Pressable
          accessible={false}
          aria-hidden
          tabIndex={-1}
          onPress={onClose}
          className="flex-1 bg-scrim"
        />
      </Animated.View>
      <KeyboardAvoidingView
        behavior="padding"
        // The keyboard covers the bottom inset, which the panel already keeps clear.
        keyboardVerticalOffset={-bottom}
        style={[
          styles.container,
          isCentered && styles.centered,
          { paddingTop: top + GUTTER, marginLeft: left, marginRight: right },
        ]}
      >
        <Animated.View
          style={[
            styles.panel,
            isCentered && { marginBottom: bottom + GUTTER },
            { maxWidth, flexGrow: isFullHeight ? 1 : 0 },
            panelStyle,
          ]}
        >
          <View
            role="dialog"
            aria-label={accessibilityLabel}
            onAccessibilityEscape={onClose}
            className={`shrink grow overflow-hidden bg-background ${isCentered ? 'rounded-[24px] border border-divider' : 'rounded-t-[24px]'}`}
          >
            {children}
          </View>
        </Animated.View>
      </KeyboardAvoidingView>
    </Portal>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
  centered: { justifyContent: 'center', paddingHorizontal: GUTTER },
  panel: { width: '100%', flexShrink: 1 },
});
