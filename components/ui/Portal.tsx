import { type ReactNode, useId, useLayoutEffect } from 'react';

import { removeOverlay, setOverlay } from '@/store/overlay-store';

interface PortalProps {
  children: ReactNode;
}

/**
 * Renders `children` in the PortalHost, above the navigator. Unlike React Native's Modal on iOS,
 * portals can stack. The children see the app's providers, but no context of their screen.
 */
export function Portal({ children }: PortalProps): ReactNode {
  const id = useId();

  // A layout effect updates a controlled input before the next key press arrives.
  useLayoutEffect(() => setOverlay(id, children), [id, children]);
  useLayoutEffect(() => () => removeOverlay(id), [id]);

  return null;
}
