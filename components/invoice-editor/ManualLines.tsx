import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionRow } from '@/components/ui/ActionRow';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useDependencies } from '@/context/DependenciesProvider';
import { putManualLine, removeManualLine } from '@/domain/invoice/draft-edits';
import { calculateLineCents, formatEuro } from '@/domain/money';
import type { DraftReview, EditDraft } from '@/hooks/invoice-editor/use-draft';
import { useToast } from '@/hooks/use-toast';
import { formatDatedQuantity } from '@/locales/format';
import type { InvoiceDraft, ManualLine } from '@/types/invoice';

import { ManualLineSheet } from './ManualLineSheet';

interface ManualLinesProps {
  draft: InvoiceDraft;
  review: DraftReview;
  editDraft: EditDraft;
}

export function ManualLines({ draft, review, editDraft }: ManualLinesProps): ReactNode {
  const { t } = useTranslation();
  const { createId } = useDependencies();
  const { showToast } = useToast();
  const [openLineId, setOpenLineId] = useState<string | null>(null);
  const openLine = draft.manualLines.find((line) => line.id === openLineId);
  const canChargeVat = review.content.profileSnapshot.vatStatus === 'standard';

  function upsertLine(line: ManualLine): void {
    editDraft((current) => putManualLine(current, line));
  }

  function handleRemove(line: ManualLine): void {
    editDraft((current) => removeManualLine(current, line.id));
    showToast({ message: t('invoiceEditor.line.removed'), onUndo: () => upsertLine(line) });
  }

  return (
    <>
      {draft.manualLines.length > 0 && (
        <SectionHeader title={t('invoiceEditor.line.sectionTitle')} />
      )}
      <RowGroup>
        {draft.manualLines.map((line) => (
          <ListRow
            key={line.id}
            title={line.title}
            subtitle={formatDatedQuantity(line)}
            amount={formatEuro(calculateLineCents(line.quantityHundredths, line.priceCents))}
            amountCaption={
              canChargeVat ? t('invoiceEditor.line.vatCaption', { rate: line.vatRate }) : undefined
            }
            hasChevron
            onPress={() => setOpenLineId(line.id)}
          />
        ))}
        <ActionRow
          icon="add-circle-outline"
          label={t('invoiceEditor.line.add')}
          onPress={() => setOpenLineId(createId())}
        />
      </RowGroup>
      {openLineId !== null && (
        <ManualLineSheet
          line={openLine ?? { date: draft.invoiceDate, vatRate: review.defaultVatRate }}
          canChargeVat={canChargeVat}
          onSave={(fields) => upsertLine({ id: openLineId, ...fields })}
          onRemove={openLine && (() => handleRemove(openLine))}
          onClose={() => setOpenLineId(null)}
        />
      )}
    </>
  );
}
