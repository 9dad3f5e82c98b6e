import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { FormSheet } from '@/components/ui/FormSheet';
import { FormTextField } from '@/components/ui/FormTextField';
import { type InvoiceTexts, invoiceTextsFormSchema } from '@/domain/schemas/invoice-texts-form';

interface InvoiceTextsSheetProps {
  texts: InvoiceTexts;
  focusedField: keyof InvoiceTexts;
  onSave: (texts: InvoiceTexts) => void;
  onClose: () => void;
}

export function InvoiceTextsSheet(props: InvoiceTextsSheetProps): ReactNode {
  const { texts, focusedField, onSave, onClose } = props;
  const { t } = useTranslation();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(invoiceTextsFormSchema),
    defaultValues: texts,
  });

  const handleDone = handleSubmit((validTexts) => {
    onSave(validTexts);
    onClose();
  });

  return (
    <FormSheet
      title={t('invoiceEditor.texts.title')}
      isDirty={formState.isDirty}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={handleDone} />}
    >
      <FormTextField
        control={control}
        name="reference"
        label={t('invoiceEditor.texts.reference')}
        hint={t('invoiceEditor.texts.referenceHint')}
        autoFocus={focusedField === 'reference'}
        autoCorrect={false}
      />
      <FormTextField
        control={control}
        name="note"
        label={t('invoiceEditor.texts.note')}
        hint={t('invoiceEditor.texts.noteHint')}
        autoFocus={focusedField === 'note'}
        multiline
      />
    </FormSheet>
  );
}
