import { type RefObject, useEffect } from 'react';
import { Keyboard, type ScrollView, TextInput, type View } from 'react-native';

/** The offset above the input for its label. */
const LABEL_HEIGHT = 44;

/**
 * For a scroll view that the keyboard shrinks, which on iOS can leave the focused input out of view.
 * `contentRef` is its only child.
 */
export function useScrollToFocusedInput(
  scrollViewRef: RefObject<ScrollView | null>,
  contentRef: RefObject<View | null>,
): void {
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      if (!contentRef.current) return;
      TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, (_left, top) => {
        scrollViewRef.current?.scrollTo({ y: Math.max(top - LABEL_HEIGHT, 0) });
      });
    });
    return () => subscription.remove();
  }, [scrollViewRef, contentRef]);
}
