import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { NotFoundState } from '@/components/ui/NotFoundState';
import { StackScreen } from '@/components/ui/StackScreen';
import { toEntryFormValues } from '@/domain/schemas/entry-form';
import { useEntryDetails } from '@/hooks/entries/use-entry-queries';

import { EntryEditor } from './EntryEditor';
import { InvoicedEntryScreen } from './InvoicedEntryScreen';

interface EntryScreenProps {
  entryId: string;
}

export function EntryScreen({ entryId }: EntryScreenProps): ReactNode {
  const { t } = useTranslation();
  const details = useEntryDetails(entryId);
  // An entry that is deleted while its editor is open keeps that editor, with what was typed.
  const [wasLiveWhenOpened] = useState(details?.entry.deleted === false);

  if (!details || (details.entry.deleted && !wasLiveWhenOpened)) {
    return (
      <StackScreen title={t('common.tabs.index')}>
        <NotFoundState title={t('entries.editor.notFoundTitle')} />
      </StackScreen>
    );
  }

  const { entry, invoice } = details;
  if (invoice) return <InvoicedEntryScreen entry={entry} invoice={invoice} />;
  return <EntryEditor savedValues={toEntryFormValues(entry)} details={details} />;
}
