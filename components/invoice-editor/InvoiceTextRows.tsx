import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/ui/RowGroup';
import { ValueRow } from '@/components/ui/ValueRow';
import type { InvoiceTexts } from '@/domain/schemas/invoice-texts-form';
import type { EditDraft } from '@/hooks/invoice-editor/use-draft';

import { InvoiceTextsSheet } from './InvoiceTextsSheet';

interface InvoiceTextRowsProps {
  draft: InvoiceTexts;
  editDraft: EditDraft;
}

const FIELD_NAMES = ['reference', 'note'] as const;

export function InvoiceTextRows({ draft, editDraft }: InvoiceTextRowsProps): ReactNode {
  const { t } = useTranslation();
  const [focusedField, setFocusedField] = useState<keyof InvoiceTexts | null>(null);

  return (
    <>
      <RowGroup>
        {FIELD_NAMES.map((name) => (
          <ValueRow
            key={name}
            label={t(`invoiceEditor.texts.${name}`)}
            value={draft[name]}
            placeholder={t('common.optional')}
            onPress={() => setFocusedField(name)}
          />
        ))}
      </RowGroup>
      {focusedField && (
        <InvoiceTextsSheet
          texts={{ reference: draft.reference, note: draft.note }}
          focusedField={focusedField}
          onSave={(texts) => editDraft((current) => ({ ...current, ...texts }))}
          onClose={() => setFocusedField(null)}
        />
      )}
    </>
  );
}
