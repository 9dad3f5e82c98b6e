import { createContext } from 'react';

/** Resolves to whether the current detail screen may be closed. */
export type LeaveGuard = () => Promise<boolean>;

export interface SplitViewState {
  selectedId: string | null;
  /** Whether the window is wide enough to show the list beside the detail pane. */
  isSplit: boolean;
  /** Changes the selection, after asking about unsaved changes. */
  select: (id: string | null) => Promise<void>;
  setLeaveGuard: (guard: LeaveGuard | null) => void;
}

/** Provided to both panes of a SplitView. */
export const SplitViewContext = createContext<SplitViewState | null>(null);

/** Provided to the detail pane only, so it is `null` in a pushed route. */
export const DetailPaneContext = createContext<SplitViewState | null>(null);
