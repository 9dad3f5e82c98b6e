import { FlashList, type ListRenderItem } from '@shopify/flash-list';
import { type ReactNode, useCallback, useMemo } from 'react';
import { View } from 'react-native';

import { SyncNoticeBanner } from '@/components/sync/SyncNoticeBanner';
import { buildInvoiceListItems, type InvoiceListItem } from '@/domain/invoice/list-items';
import { getConceptSelectionId } from '@/hooks/invoices/selection-ids';
import { useSplitView } from '@/hooks/use-split-view';
import { useTabBarInset } from '@/hooks/use-tab-bar-inset';
import { useToday } from '@/hooks/use-today';
import { GUTTER } from '@/theme/layout';
import type { InvoiceList } from '@/types/invoice-list';

import { ConceptRow } from './ConceptRow';
import { EmptyFilterState } from './EmptyFilterState';
import { InvoiceFilterChips } from './InvoiceFilterChips';
import { InvoiceRow } from './InvoiceRow';
import { OutstandingCard } from './OutstandingCard';
import { YearHeader } from './YearHeader';

interface InvoiceListViewProps {
  list: InvoiceList;
  onEndReached: () => void;
}

export function InvoiceListView({ list, onEndReached }: InvoiceListViewProps): ReactNode {
  const items = useMemo(() => buildInvoiceListItems(list), [list]);
  const { selectedId, openDetail } = useSplitView();
  const tabBarInset = useTabBarInset();
  const today = useToday();

  const renderItem = useCallback<ListRenderItem<InvoiceListItem>>(
    ({ item }) => {
      if (item.type === 'year') return <YearHeader item={item} />;

      const rowProps = { isFirst: item.isFirst, isLast: item.isLast, openDetail };
      if (item.type === 'concept') {
        const isSelected = getConceptSelectionId(item.concept.id) === selectedId;
        return <ConceptRow concept={item.concept} isSelected={isSelected} {...rowProps} />;
      }
      const isSelected = item.invoice.id === selectedId;
      return (
        <InvoiceRow invoice={item.invoice} today={today} isSelected={isSelected} {...rowProps} />
      );
    },
    [today, selectedId, openDetail],
  );

  return (
    <FlashList
      testID="invoice-list"
      data={items}
      renderItem={renderItem}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      ListHeaderComponent={
        <View className="gap-3">
          <SyncNoticeBanner />
          <OutstandingCard outstanding={list.outstanding} />
          <InvoiceFilterChips years={list.years} filter={list.filter} />
        </View>
      }
      ListEmptyComponent={<EmptyFilterState filter={list.filter} />}
      onEndReached={onEndReached}
      onEndReachedThreshold={1}
      // Anchoring would push a new invoice above the top of the screen.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: GUTTER, paddingBottom: tabBarInset }}
    />
  );
}
