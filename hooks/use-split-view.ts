import { type Href, router } from 'expo-router';
import { useCallback, useContext } from 'react';

import { SplitViewContext } from '@/context/split-view-context';

/** Selects `id` in a wide window, and pushes `href` in a narrow one. */
export type OpenDetail = (id: string, href: Href) => void;

interface SplitViewApi {
  selectedId: string | null;
  /** Keeps its identity when `selectedId` changes, so that memoized rows can take it as a prop. */
  openDetail: OpenDetail;
}

export function useSplitView(): SplitViewApi {
  const splitView = useContext(SplitViewContext);
  const selectInPane = splitView?.isSplit ? splitView.select : null;
  const openDetail = useCallback<OpenDetail>(
    (id, href) => {
      if (selectInPane) void selectInPane(id);
      else router.push(href);
    },
    [selectInPane],
  );

  return { selectedId: splitView?.selectedId ?? null, openDetail };
}
