import { create } from 'zustand';

/** The route names in app/(tabs)/. */
export const TAB_NAMES = ['index', 'invoices', 'clients', 'more'] as const;
export type TabName = (typeof TAB_NAMES)[number];

type Selections = Record<TabName, string | null>;

const NO_SELECTIONS: Selections = { index: null, invoices: null, clients: null, more: null };

/** The id that each tab shows in its detail pane. */
export const useSelectionStore = create<Selections>(() => NO_SELECTIONS);

export function setSelection(tab: TabName, id: string | null): void {
  useSelectionStore.setState({ [tab]: id });
}

/** Closes every detail pane without asking, for when the records behind them were replaced. */
export function clearSelections(): void {
  useSelectionStore.setState(NO_SELECTIONS);
}
