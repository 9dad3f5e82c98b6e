import { type Href, router } from 'expo-router';
import { useContext, useMemo } from 'react';

import { SplitViewContext } from '@/context/split-view-context';

interface SplitViewApi {
  selectedId: string | null;
  /** Selects `id` in a wide window, and pushes `href` in a narrow one. */
  openDetail: (id: string, href: Href) => void;
}

export function useSplitView(): SplitViewApi {
  const splitView = useContext(SplitViewContext);

  return useMemo(
    () => ({
      selectedId: splitView?.selectedId ?? null,
      openDetail(id, href) {
        if (splitView?.isSplit) void splitView.select(id);
        else router.push(href);
      },
    }),
    [splitView],
  );
}
