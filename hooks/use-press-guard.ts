import { NavigationContext } from 'expo-router/react-navigation';
import { useContext, useRef } from 'react';

/**
 * Wraps `onPress` against double taps. It ignores a press while the promise from the previous one
 * is pending, and after the previous one navigated to another screen.
 */
export function usePressGuard(onPress: (() => unknown) | undefined): () => void {
  const navigation = useContext(NavigationContext);
  const isPending = useRef(false);

  return function handlePress(): void {
    if (isPending.current || navigation?.isFocused() === false) return;
    const result = onPress?.();
    if (!(result instanceof Promise)) return;
    isPending.current = true;
    void result.finally(() => {
      isPending.current = false;
    });
  };
}
