import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';

import { FullScreenError } from './FullScreenError';

export function RenderErrorScreen({ retry }: ErrorBoundaryProps): ReactNode {
  return <FullScreenError onRetry={retry} />;
}
