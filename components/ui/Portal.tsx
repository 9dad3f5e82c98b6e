import { type ReactNode, useId, useLayoutEffect } from 'react';

import { removeOverlay, setOverlay } from '@/store/overlay-store';

interface PortalProps {
  children: ReactNode;
}

/**
 * Renders `children` in the PortalHost, above the navigator. Unlike React Native's Modal on iOS,
 * portals can stack. The children see the app's providers, but no context of their screen.
 * They update one render after their owner, so a text input's state must be inside the portal:
 * React Native would otherwise restore the old text after each key press, which moves the cursor.
 */
export function Portal({ children }: PortalProps): ReactNode {
  const id = useId();

  useLayoutEffect(() => setOverlay(id, children), [id, children]);
  useLayoutEffect(() => () => removeOverlay(id), [id]);

  return null;
}
