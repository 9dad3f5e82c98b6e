import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SplitView } from '@/components/ui/SplitView';
import { useEntryFilterStore } from '@/store/entry-filter-store';

import { EntryListScreen } from './EntryListScreen';
import { EntryScreen } from './EntryScreen';
import { NewEntryScreen } from './NewEntryScreen';
import { TimerEntryScreen } from './TimerEntryScreen';

export function EntriesTab(): ReactNode {
  const { t } = useTranslation();
  const filterId = useEntryFilterStore((filter) => filter.clientId);

  function renderDetail(id: string): ReactNode {
    if (id === 'new') return <NewEntryScreen clientId={filterId} />;
    if (id === 'timer') return <TimerEntryScreen />;
    return <EntryScreen entryId={id} />;
  }

  return (
    <SplitView
      tab="index"
      list={<EntryListScreen />}
      renderDetail={renderDetail}
      placeholder={{
        icon: 'create-outline',
        title: t('entries.list.placeholderTitle'),
        message: t('entries.list.placeholderMessage'),
      }}
    />
  );
}
