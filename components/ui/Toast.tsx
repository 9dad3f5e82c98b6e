import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Pressable, StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import type { ToastOptions } from '@/context/toast-context';
import { useLayout } from '@/hooks/use-layout';
import { useSpringValue } from '@/hooks/use-spring-value';
import { useTabBarInset } from '@/hooks/use-tab-bar-inset';
import { GUTTER, LIST_PANE_WIDTH, SHADOWS } from '@/theme/layout';

import { Icon } from './Icon';
import { Text } from './Text';

interface ToastProps extends ToastOptions {
  onDismiss: () => void;
}

const CONFIRMATION_DURATION_MS = 3000;
/** For a toast that the user must read or act on. */
const EXTENDED_DURATION_MS = 8000;

export function Toast({ message, tone = 'success', onUndo, onDismiss }: ToastProps): ReactNode {
  const { t } = useTranslation();
  const bottom = useTabBarInset();
  const { isWide } = useLayout();
  const isFailure = tone === 'danger';
  const textTone = isFailure ? 'danger' : 'onPrimary';
  const durationMs = onUndo || isFailure ? EXTENDED_DURATION_MS : CONFIRMATION_DURATION_MS;
  const progress = useSpringValue(1, 0);
  const enterStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * GUTTER }],
  }));

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
    const timer = setTimeout(onDismiss, durationMs);
    return () => clearTimeout(timer);
  }, [message, durationMs, onDismiss]);

  function handleUndo(): void {
    onDismiss();
    onUndo?.();
  }

  return (
    <KeyboardStickyView style={[styles.container, isWide && styles.overListPane, { bottom }]}>
      <Animated.View style={[styles.toast, !onUndo && styles.inert, enterStyle]}>
        <View
          className={`flex-row flex-wrap items-center justify-end gap-x-4 rounded-2xl px-4 py-1 ${isFailure ? 'bg-danger-fill' : 'bg-text'}`}
          style={SHADOWS.floating}
        >
          <View className="min-h-11 w-28 grow flex-row items-center gap-2.5 py-2">
            <Icon
              name={isFailure ? 'alert-circle' : 'checkmark-circle'}
              size={20}
              tone={textTone}
            />
            <Text variant="label" tone={textTone} className="flex-1 font-inter-medium">
              {message}
            </Text>
          </View>
          {onUndo && (
            <Pressable
              role="button"
              aria-label={t('common.undo')}
              onPress={handleUndo}
              className="min-h-11 justify-center active:opacity-70"
            >
              <Text variant="label" tone={textTone} className="font-inter-bold underline">
                {t('common.undo')}
              </Text>
            </Pressable>
          )}
        </View>
      </Animated.View>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: GUTTER,
    right: GUTTER,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  overListPane: { width: LIST_PANE_WIDTH - 2 * GUTTER },
  toast: { width: '100%', maxWidth: 440 },
  inert: { pointerEvents: 'none' },
});
