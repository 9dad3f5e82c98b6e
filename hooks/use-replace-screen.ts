import { type Href, router } from 'expo-router';
import { useCallback, useContext } from 'react';

import { DetailPaneContext } from '@/context/split-view-context';

/** Returns a function that replaces the calling screen: by `id` in a pane, by `href` in a route. */
export function useReplaceScreen(): (id: string, href: Href) => void {
  const select = useContext(DetailPaneContext)?.select;

  return useCallback(
    (id, href) => {
      if (select) void select(id);
      else router.replace(href);
    },
    [select],
  );
}
