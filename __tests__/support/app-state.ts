import { act } from 'expo-router/testing-library';
import { AppState } from 'react-native';

import { advanceTimers } from './render-app';

/** Call it before rendering. The returned function brings the app to the foreground. */
export function spyOnAppState() {
  const listeners: ((state: 'active') => void)[] = [];
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_type, listener) => {
    listeners.push(listener);
    return { remove: jest.fn() };
  });
  return async function enterForeground() {
    act(() => listeners.forEach((listener) => listener('active')));
    await advanceTimers();
  };
}
