import type { ReactNode } from 'react';
import { create } from 'zustand';

/** The open sheets and dialogs by id, from bottom to top. */
export const useOverlayStore = create<{ overlays: Map<string, ReactNode> }>(() => ({
  overlays: new Map(),
}));

export function setOverlay(id: string, content: ReactNode): void {
  useOverlayStore.setState(({ overlays }) => ({ overlays: new Map(overlays).set(id, content) }));
}

export function removeOverlay(id: string): void {
  useOverlayStore.setState(({ overlays }) => ({
    overlays: new Map([...overlays].filter(([overlayId]) => overlayId !== id)),
  }));
}
