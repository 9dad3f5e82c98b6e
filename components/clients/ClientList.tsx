import { FlashList } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { SearchField } from '@/components/ui/SearchField';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { normalizeForSearch } from '@/domain/text';
import type { ClientOverview } from '@/hooks/clients/use-client-queries';
import { useSplitView } from '@/hooks/use-split-view';
import { useTabBarInset } from '@/hooks/use-tab-bar-inset';
import { GUTTER } from '@/theme/layout';

import { ClientRow } from './ClientRow';
import { ClientSummary } from './ClientSummary';

interface ClientListProps {
  overviews: ClientOverview[];
}

const SECTIONS = ['active', 'archived'] as const;
const MAX_CLIENT_COUNT_WITHOUT_SEARCH = 8;

type ListItem =
  | { type: 'header'; section: (typeof SECTIONS)[number]; count: number }
  | { type: 'client'; overview: ClientOverview; isFirst: boolean; isLast: boolean };

function buildListItems(overviews: ClientOverview[], query: string): ListItem[] {
  const searchTerm = normalizeForSearch(query);
  const matches = overviews.filter(({ client }) =>
    normalizeForSearch(`${client.name} ${client.contact} ${client.city}`).includes(searchTerm),
  );

  return SECTIONS.flatMap((section): ListItem[] => {
    const rows = matches.filter(({ client }) => client.archived === (section === 'archived'));
    if (rows.length === 0) return [];
    return [
      { type: 'header', section, count: rows.length },
      ...rows.map((overview, index): ListItem => ({
        type: 'client',
        overview,
        isFirst: index === 0,
        isLast: index === rows.length - 1,
      })),
    ];
  });
}

export function ClientList({ overviews }: ClientListProps): ReactNode {
  const { t } = useTranslation();
  const { selectedId, openDetail } = useSplitView();
  const tabBarInset = useTabBarInset();
  const [query, setQuery] = useState('');
  const hasSearch = overviews.length > MAX_CLIENT_COUNT_WITHOUT_SEARCH || query !== '';

  function renderItem({ item }: { item: ListItem }): ReactElement {
    return item.type === 'header' ? (
      <SectionHeader
        title={t(`clients.list.${item.section}`)}
        subtotal={t('clients.list.clientCount', { count: item.count })}
        className="pb-2.5 pt-4"
      />
    ) : (
      <ClientRow
        overview={item.overview}
        isFirst={item.isFirst}
        isLast={item.isLast}
        isSelected={item.overview.client.id === selectedId}
        openDetail={openDetail}
      />
    );
  }

  return (
    <FlashList
      data={buildListItems(overviews, query)}
      renderItem={renderItem}
      keyExtractor={(item) => (item.type === 'header' ? item.section : item.overview.client.id)}
      getItemType={(item) => item.type}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ paddingHorizontal: GUTTER, paddingBottom: tabBarInset }}
      ListHeaderComponent={
        <View className="gap-3">
          <ClientSummary overviews={overviews} />
          {hasSearch && (
            <SearchField
              placeholder={t('clients.list.searchPlaceholder')}
              onChangeText={setQuery}
            />
          )}
        </View>
      }
      ListEmptyComponent={
        <EmptyState
          icon="search-outline"
          title={t('clients.list.noResultsTitle')}
          message={t('clients.list.noResultsMessage')}
        />
      }
    />
  );
}
