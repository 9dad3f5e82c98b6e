import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SyncNoticeBanner } from '@/components/sync/SyncNoticeBanner';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { TabScreen } from '@/components/ui/TabScreen';
import { NEW_INVOICE_SELECTION_ID } from '@/hooks/invoices/selection-ids';
import { useInvoiceList } from '@/hooks/invoices/use-invoice-list';
import { useSplitView } from '@/hooks/use-split-view';
import { setInvoiceFilter } from '@/store/invoice-filter-store';

import { InvoiceListView } from './InvoiceListView';

export function InvoiceListScreen(): ReactNode {
  const { t } = useTranslation();
  const { openDetail } = useSplitView();
  const { list, loadMore } = useInvoiceList();
  const isFirstUse = list.years.length === 0;

  function handleAdd(): void {
    // Any other filter could hide the new invoice or concept.
    setInvoiceFilter('all');
    openDetail(NEW_INVOICE_SELECTION_ID, '/invoice/new');
  }

  return (
    <TabScreen
      title={t('common.tabs.invoices')}
      isScrollable={isFirstUse}
      action={
        <IconButton
          variant="primary"
          icon="add"
          accessibilityLabel={t('invoices.list.add')}
          onPress={handleAdd}
        />
      }
    >
      {isFirstUse ? (
        <>
          <SyncNoticeBanner />
          <EmptyState
            icon="document-text-outline"
            accentIcon="logo-euro"
            title={t('invoices.list.emptyTitle')}
            message={t('invoices.list.emptyMessage')}
            action={{ label: t('invoices.list.addFirst'), icon: 'add', onPress: handleAdd }}
          />
        </>
      ) : (
        <InvoiceListView list={list} onEndReached={loadMore} />
      )}
    </TabScreen>
  );
}
