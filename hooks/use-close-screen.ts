import { router } from 'expo-router';
import { useCallback, useContext } from 'react';

import { DetailPaneContext } from '@/context/split-view-context';

/** Returns a function that closes the calling screen, be it a pushed route or a detail pane. */
export function useCloseScreen(): () => void {
  const select = useContext(DetailPaneContext)?.select;

  return useCallback(() => {
    if (select) void select(null);
    else if (router.canGoBack()) router.back();
    else router.replace('/');
  }, [select]);
}
