import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActionRow } from '@/components/ui/ActionRow';
import { IconButton } from '@/components/ui/IconButton';
import { RowGroup } from '@/components/ui/RowGroup';
import { StackScreen } from '@/components/ui/StackScreen';
import { useConceptActions } from '@/hooks/invoice-editor/use-concept-actions';
import type { DraftEditor, DraftReview } from '@/hooks/invoice-editor/use-draft';
import { useOpenPreview } from '@/hooks/invoice-editor/use-open-preview';

import { ConceptDateNotice } from './ConceptDateNotice';
import { DraftFooter } from './DraftFooter';
import { DraftHeading } from './DraftHeading';
import { DraftNotices } from './DraftNotices';
import { InvoiceTextRows } from './InvoiceTextRows';
import { ManualLines } from './ManualLines';
import { ReservingConceptNotice } from './ReservingConceptNotice';
import { SelectableEntryList } from './SelectableEntryList';
import { UnexpectedVatNotice } from './UnexpectedVatNotice';
import { ZeroRateRows } from './ZeroRateRows';

interface DraftFormProps extends DraftEditor {
  invoiceId: string;
  conceptId: string | null;
  review: DraftReview;
}

/** With more entries, the other sections come first, so that the list does not hide them. */
const LONG_LIST_ENTRY_COUNT = 30;

export function DraftForm(props: DraftFormProps): ReactNode {
  const { invoiceId, conceptId, draft, review, selectableEntries, isDirty, editDraft } = props;
  const { t } = useTranslation();
  const { saveAndClose, deleteAndClose } = useConceptActions(conceptId, review, isDirty);
  const openPreview = useOpenPreview({ invoiceId, conceptId, review, editDraft });
  const isConcept = conceptId !== null;
  const isLongList = selectableEntries.length > LONG_LIST_ENTRY_COUNT;

  const otherSections = (
    <View className="gap-3">
      <ManualLines draft={draft} review={review} editDraft={editDraft} />
      <ZeroRateRows review={review} editDraft={editDraft} />
      <InvoiceTextRows draft={draft} editDraft={editDraft} />
      <RowGroup>
        <ActionRow
          icon="bookmark-outline"
          label={t('invoiceEditor.concept.save')}
          onPress={saveAndClose}
        />
        {isConcept && (
          <ActionRow
            icon="trash-outline"
            tone="danger"
            label={t('invoiceEditor.concept.delete')}
            onPress={deleteAndClose}
          />
        )}
      </RowGroup>
    </View>
  );

  const header = (
    <>
      {isConcept ? (
        <ConceptDateNotice invoiceDate={draft.invoiceDate} editDraft={editDraft} />
      ) : (
        <ReservingConceptNotice
          clientId={draft.clientId}
          hasOpenEntries={selectableEntries.length > 0}
        />
      )}
      <DraftHeading review={review} editDraft={editDraft} onSelectClient={props.selectClient} />
      <DraftNotices review={review} editDraft={editDraft} />
      <UnexpectedVatNotice review={review} editDraft={editDraft} />
      {isLongList && otherSections}
    </>
  );

  return (
    <StackScreen
      title={t(isConcept ? 'invoiceEditor.conceptTitle' : 'invoiceEditor.newTitle')}
      leading="close"
      isScrollable={false}
      action={
        <IconButton
          icon="bookmark-outline"
          accessibilityLabel={t('common.save')}
          onPress={saveAndClose}
        />
      }
      footer={<DraftFooter review={review} onPreview={openPreview} />}
    >
      <SelectableEntryList
        entries={selectableEntries}
        selectedEntries={review.billableDraft.entries}
        canChargeVat={review.content.profileSnapshot.vatStatus === 'standard'}
        hasManualLines={draft.manualLines.length > 0}
        editSelection={props.editSelection}
        header={header}
        footer={!isLongList && otherSections}
      />
    </StackScreen>
  );
}
