import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ActionRow } from '@/components/ui/ActionRow';
import { Button } from '@/components/ui/Button';
import { FormSheet } from '@/components/ui/FormSheet';
import { RowGroup } from '@/components/ui/RowGroup';
import { SwitchRow } from '@/components/ui/SwitchRow';
import {
  type TemplateFormOutput,
  templateFormSchema,
  toTemplateFormValues,
} from '@/domain/schemas/template-form';
import type { TemplateItem } from '@/domain/template-edits';
import { useDialog } from '@/hooks/use-dialog';

import { TemplateFields } from './TemplateFields';

interface TemplateSheetProps {
  template: TemplateItem;
  isNew: boolean;
  isDefault: boolean;
  /** Not called when nothing changed. */
  onSubmit: (fields: TemplateFormOutput, becomesDefault: boolean) => void;
  onDelete: () => void;
  onClose: () => void;
}

export function TemplateSheet({
  template,
  isNew,
  isDefault,
  onSubmit,
  onDelete,
  onClose,
}: TemplateSheetProps): ReactNode {
  const { t } = useTranslation();
  const { confirm } = useDialog();
  const [becomesDefault, setBecomesDefault] = useState(false);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(templateFormSchema),
    defaultValues: toTemplateFormValues(template),
  });
  const isDirty = formState.isDirty || becomesDefault;

  function handleDone(fields: TemplateFormOutput): void {
    if (isDirty) onSubmit(fields, becomesDefault);
    onClose();
  }

  async function handleDelete(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('clients.templates.deleteTitle'),
      message: t('clients.templates.deleteMessage', { name: template.name }),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    onDelete();
    onClose();
  }

  return (
    <FormSheet
      title={t(isNew ? 'clients.templates.newTitle' : 'clients.templates.editTitle')}
      isDirty={isDirty}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={handleSubmit(handleDone)} />}
    >
      <TemplateFields control={control} />
      {(!isDefault || !isNew) && (
        <RowGroup>
          {!isDefault && (
            <SwitchRow
              title={t('clients.templates.isDefault')}
              subtitle={t('clients.templates.isDefaultHint')}
              isOn={becomesDefault}
              onChange={setBecomesDefault}
            />
          )}
          {!isNew && (
            <ActionRow
              icon="trash-outline"
              tone="danger"
              label={t('clients.templates.delete')}
              onPress={handleDelete}
            />
          )}
        </RowGroup>
      )}
    </FormSheet>
  );
}
