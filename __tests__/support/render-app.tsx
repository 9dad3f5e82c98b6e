import { act, renderRouter } from 'expo-router/testing-library';
import { Dimensions } from 'react-native';

import { StartupGate } from '@/components/app/StartupGate';
import type { Dependencies } from '@/types/dependencies';

export const PHONE_WIDTH = 390;
export const TABLET_WIDTH = 1024;

interface RenderAppOptions {
  dependencies: Dependencies;
  url?: string;
  windowWidth?: number;
}

function setDimensions(width: number) {
  const dimensions = { width, height: 844, scale: 2, fontScale: 1 };
  Dimensions.set({ window: dimensions, screen: dimensions });
}

/** Resizes the window of a rendered app, as a rotation does. */
export function setWindowWidth(width: number) {
  act(() => setDimensions(width));
}

/** Advances the fake timers, and runs the promises and renders that follow from that. */
export async function advanceTimers(milliseconds = 0) {
  await act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

/** Starts the app on its real routes. Turns on fake timers. */
export async function renderApp({
  dependencies,
  url = '/',
  windowWidth = PHONE_WIDTH,
}: RenderAppOptions) {
  setDimensions(windowWidth);
  const result = renderRouter('./app', {
    initialUrl: url,
    wrapper: ({ children }) => <StartupGate dependencies={dependencies}>{children}</StartupGate>,
  });
  await advanceTimers();
  return result;
}
