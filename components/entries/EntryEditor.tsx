import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { StackScreen } from '@/components/ui/StackScreen';
import type { EntryFormValues } from '@/domain/schemas/entry-form';
import { useDeleteEntry } from '@/hooks/entries/use-delete-entry';
import { useEntryForm } from '@/hooks/entries/use-entry-form';
import { useSaveEntry } from '@/hooks/entries/use-save-entry';
import { useUnsavedChangesGuard } from '@/hooks/use-unsaved-changes-guard';
import type { EntryDetails } from '@/types/entry';
import type { IsoTimestamp } from '@/types/records';

import { ConceptNotice } from './ConceptNotice';
import { EntryLiveResult } from './EntryLiveResult';
import { EntryQuantityFields } from './EntryQuantityFields';
import { EntrySubjectFields } from './EntrySubjectFields';
import { RepeatActions } from './RepeatActions';

interface EntryEditorProps {
  savedValues: EntryFormValues;
  /** Absent for a new entry. */
  details?: EntryDetails;
  timerStartedAt?: IsoTimestamp;
  /** Rendered above the fields. */
  children?: ReactNode;
}

export function EntryEditor({
  savedValues,
  details,
  timerStartedAt,
  children,
}: EntryEditorProps): ReactNode {
  const { t } = useTranslation();
  const entry = details?.entry;
  const form = useEntryForm({ savedValues, entry, suggestsTimes: !entry && !timerStartedAt });
  const { values, formState } = form;
  const { closeWithoutAsking } = useUnsavedChangesGuard(formState.isDirty);
  const saveFields = useSaveEntry(entry, timerStartedAt);
  const deleteEntry = useDeleteEntry();
  const [isDeletedHere, setIsDeletedHere] = useState(false);
  const isBillable = values.category === null;

  const handleSave = form.handleSubmit(async (fields) => {
    if (await saveFields(fields)) closeWithoutAsking();
  });

  function handleDelete(entryId: string): void {
    if (!deleteEntry(entryId)) return;
    setIsDeletedHere(true);
    closeWithoutAsking();
  }

  return (
    <StackScreen
      title={entry ? t('entries.editor.editTitle') : t('entries.add')}
      leading="close"
      action={
        entry && (
          <IconButton
            variant="danger"
            icon="trash-outline"
            accessibilityLabel={t('common.delete')}
            onPress={() => handleDelete(entry.id)}
          />
        )
      }
      footer={
        <>
          <EntryLiveResult values={values} entry={entry} />
          <Button label={t('common.save')} onPress={handleSave} />
        </>
      }
    >
      {children}
      {entry?.deleted && !isDeletedHere && (
        <Notice tone="warning" message={t('entries.editor.deletedMeanwhile')} />
      )}
      {!!details?.conceptId && (
        <ConceptNotice
          conceptId={details.conceptId}
          isLeaving={!isBillable || values.clientId !== entry?.clientId}
        />
      )}
      <EntrySubjectFields form={form} />
      <EntryQuantityFields form={form} entryId={entry?.id ?? null} />
      <FormTextField
        control={form.control}
        name="description"
        label={t('entries.editor.description')}
        placeholder={isBillable ? t('entries.editor.descriptionPlaceholder') : t('common.optional')}
        multiline
      />
      {entry && !formState.isDirty && <RepeatActions entry={entry} />}
      <Button
        variant="ghost"
        size="small"
        icon="swap-horizontal"
        label={t(isBillable ? 'entries.editor.toNonBillable' : 'entries.editor.toBillable')}
        onPress={() => form.changeValues({ category: isBillable ? 'administration' : null })}
      />
    </StackScreen>
  );
}
