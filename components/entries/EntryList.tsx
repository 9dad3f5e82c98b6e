import { FlashList, type ListRenderItem } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useCallback } from 'react';
import { View } from 'react-native';

import { getYear } from '@/domain/dates';
import type { EntryListItem } from '@/domain/entries/list-items';
import { useEntryPages } from '@/hooks/entries/use-entry-pages';
import { useSplitView } from '@/hooks/use-split-view';
import { useTabBarInset } from '@/hooks/use-tab-bar-inset';
import { useToday } from '@/hooks/use-today';
import { GUTTER } from '@/theme/layout';
import type { ListedEntry } from '@/types/entry';

import { EntryRow } from './EntryRow';
import { WeekHeader } from './WeekHeader';

interface EntryListProps {
  clientId: string | null;
  header: ReactNode;
  emptyState: ReactElement;
  onRepeat: (entry: ListedEntry) => void;
}

export function EntryList({ clientId, header, emptyState, onRepeat }: EntryListProps): ReactNode {
  const { items, loadMore, setVisibleWeek } = useEntryPages(clientId);
  const { selectedId, openDetail } = useSplitView();
  const tabBarInset = useTabBarInset();
  const currentYear = getYear(useToday());

  const renderItem = useCallback<ListRenderItem<EntryListItem>>(
    ({ item }) => {
      if (item.type === 'week') return <WeekHeader week={item} currentYear={currentYear} />;

      const { entry, isFirst, isLast } = item;
      return (
        <EntryRow
          entry={entry}
          isFirst={isFirst}
          isLast={isLast}
          isSelected={entry.id === selectedId}
          openDetail={openDetail}
          onRepeat={onRepeat}
        />
      );
    },
    [currentYear, selectedId, openDetail, onRepeat],
  );

  return (
    <FlashList
      data={items}
      renderItem={renderItem}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      ListHeaderComponent={<View className="gap-3">{header}</View>}
      ListEmptyComponent={emptyState}
      onEndReached={loadMore}
      onEndReachedThreshold={1}
      onViewableItemsChanged={({ viewableItems: [first] }) => {
        if (first?.item) setVisibleWeek(first.item.weekStart);
      }}
      // Anchoring would push a newly added week above the top of the screen.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: GUTTER, paddingBottom: tabBarInset }}
    />
  );
}
