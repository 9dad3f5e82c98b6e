import { Stack } from 'expo-router';
import { renderRouter } from 'expo-router/testing-library';
import type { ReactElement } from 'react';

import { AppProviders } from '@/components/app/AppProviders';
import { RenderErrorScreen } from '@/components/app/RenderErrorScreen';
import { DependenciesProvider } from '@/context/DependenciesProvider';

import { createTestDependencies } from './dependencies';
import { advanceTimers, PHONE_WIDTH, setWindowWidth } from './render-app';

/** Renders a test's own routes inside the app's providers. `index` is the initial route. */
export async function renderRoutes(
  routes: Record<string, () => ReactElement>,
  windowWidth = PHONE_WIDTH,
) {
  const dependencies = await createTestDependencies();
  setWindowWidth(windowWidth);
  renderRouter(
    { _layout: { default: () => <Stack />, ErrorBoundary: RenderErrorScreen }, ...routes },
    {
      wrapper: ({ children }) => (
        <DependenciesProvider dependencies={dependencies}>
          <AppProviders>{children}</AppProviders>
        </DependenciesProvider>
      ),
    },
  );
  await advanceTimers();
}
