import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { FormSheet } from '@/components/ui/FormSheet';
import { FormTextField } from '@/components/ui/FormTextField';
import { formatSequence } from '@/domain/numbering';
import { useNumbering } from '@/hooks/invoice-editor/use-numbering';

interface SequenceSheetProps {
  year: number;
  sequence: number;
  isFirstOfYear: boolean;
  onChange: (sequence: number) => void;
  onClose: () => void;
}

export function SequenceSheet(props: SequenceSheetProps): ReactNode {
  const { year, sequence, isFirstOfYear, onChange, onClose } = props;
  const { t } = useTranslation();
  const { checkSequence } = useNumbering();
  const { control, handleSubmit, setError, formState } = useForm({
    defaultValues: { text: formatSequence(sequence) },
  });

  const handleDone = handleSubmit(({ text }) => {
    const result = checkSequence(text, year);
    if ('message' in result) {
      setError('text', result);
      return;
    }
    onChange(result.sequence);
    onClose();
  });

  return (
    <FormSheet
      title={t('invoiceEditor.sequence.title')}
      isDirty={formState.isDirty}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={handleDone} />}
    >
      <FormTextField
        control={control}
        name="text"
        label={t('invoiceEditor.sequence.label')}
        prefix={`${year} -`}
        hint={t(`invoiceEditor.sequence.${isFirstOfYear ? 'firstInvoiceHint' : 'hint'}`)}
        isLarge
        autoFocus
        selectTextOnFocus
        keyboardType="number-pad"
        returnKeyType="done"
        onSubmitEditing={() => void handleDone()}
      />
    </FormSheet>
  );
}
