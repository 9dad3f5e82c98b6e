import { useIsFocused } from 'expo-router';
import { Fragment, type ReactNode, useCallback, useEffect, useMemo, useRef } from 'react';
import { View } from 'react-native';

import { DetailPaneContext, type LeaveGuard, SplitViewContext } from '@/context/split-view-context';
import { useBackButton } from '@/hooks/use-back-button';
import { useLayout } from '@/hooks/use-layout';
import { setSelection, type TabName, useSelectionStore } from '@/store/selection-store';
import { LIST_PANE_WIDTH } from '@/theme/layout';

import { EmptyState, type EmptyStateProps } from './EmptyState';

interface SplitViewProps {
  tab: TabName;
  list: ReactNode;
  renderDetail: (id: string) => ReactNode;
  placeholder: EmptyStateProps;
}

/**
 * A list beside its detail pane. A narrow window shows one of the two. Both keep their position in
 * the tree at every width, so that rotating the device keeps what the user typed.
 */
export function SplitView({ tab, list, renderDetail, placeholder }: SplitViewProps): ReactNode {
  const { isWide } = useLayout();
  const isFocused = useIsFocused();
  const selectedId = useSelectionStore((selections) => selections[tab]);
  const hasSelection = selectedId !== null;
  const leaveGuard = useRef<LeaveGuard | null>(null);

  const setLeaveGuard = useCallback((guard: LeaveGuard | null) => {
    leaveGuard.current = guard;
  }, []);

  const select = useCallback(
    async (id: string | null) => {
      if (id === useSelectionStore.getState()[tab]) return;
      if (!leaveGuard.current || (await leaveGuard.current())) setSelection(tab, id);
    },
    [tab],
  );

  const state = useMemo(
    () => ({ selectedId, isSplit: isWide, select, setLeaveGuard }),
    [selectedId, isWide, select, setLeaveGuard],
  );

  useBackButton(() => void select(null), isFocused && hasSelection);
  useEffect(() => () => setSelection(tab, null), [tab]);

  return (
    <SplitViewContext value={state}>
      <View className="flex-1 flex-row bg-background">
        <View
          style={
            isWide
              ? { width: LIST_PANE_WIDTH }
              : { flex: 1, display: hasSelection ? 'none' : 'flex' }
          }
        >
          {list}
        </View>
        {isWide && <View className="w-px bg-divider" />}
        {(isWide || hasSelection) && (
          <View className="flex-1">
            <DetailPaneContext value={state}>
              {hasSelection ? (
                <Fragment key={selectedId}>{renderDetail(selectedId)}</Fragment>
              ) : (
                <EmptyState {...placeholder} />
              )}
            </DetailPaneContext>
          </View>
        )}
      </View>
    </SplitViewContext>
  );
}
