import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionRow } from '@/components/ui/ActionRow';
import { Notice } from '@/components/ui/Notice';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useDependencies } from '@/context/DependenciesProvider';
import type { TemplateFormOutput } from '@/domain/schemas/template-form';
import type { TemplateItem } from '@/domain/template-edits';
import type { TemplateEditState } from '@/hooks/clients/use-template-edits';
import type { VatRate } from '@/types/records';

import { TemplateRow } from './TemplateRow';
import { TemplateSheet } from './TemplateSheet';

interface TemplateSectionProps {
  state: TemplateEditState;
  defaultVatRate: VatRate;
  isBusinessAbroad: boolean;
}

export function TemplateSection({
  state,
  defaultVatRate,
  isBusinessAbroad,
}: TemplateSectionProps): ReactNode {
  const { t } = useTranslation();
  const { createId } = useDependencies();
  const [openTemplate, setOpenTemplate] = useState<TemplateItem | null>(null);
  const { templates, defaultTemplateId, editTemplate, setDefaultTemplateId } = state;
  const templatesWithVat = templates.filter((template) => template.vatRate !== 0);

  function changeTemplate(
    { priceCents = 0, ...template }: TemplateItem,
    changes: Partial<TemplateItem>,
  ): void {
    editTemplate({ ...template, priceCents, ...changes });
  }

  function handleAdd(): void {
    setOpenTemplate({
      id: createId(),
      deleted: false,
      name: '',
      unit: 'hour',
      vatRate: defaultVatRate,
    });
  }

  function handleSubmit(
    template: TemplateItem,
    fields: TemplateFormOutput,
    isDefault: boolean,
  ): void {
    changeTemplate(template, fields);
    if (isDefault) setDefaultTemplateId(template.id);
  }

  function handleRemoveVat(): void {
    templatesWithVat.forEach((template) => changeTemplate(template, { vatRate: 0 }));
  }

  return (
    <>
      <SectionHeader title={t('clients.templates.title')} />
      {templates.length === 0 && <Notice message={t('clients.templates.empty')} />}
      <RowGroup>
        {templates.map((template) => (
          <TemplateRow
            key={template.id}
            template={template}
            hasDefaultBadge={templates.length > 1 && template.id === defaultTemplateId}
            onPress={() => setOpenTemplate(template)}
          />
        ))}
        <ActionRow
          icon="add-circle-outline"
          label={t('clients.templates.add')}
          onPress={handleAdd}
        />
      </RowGroup>
      {isBusinessAbroad && templatesWithVat.length > 0 && (
        <Notice
          message={t('clients.templates.abroadMessage')}
          action={{ label: t('clients.templates.abroadAction'), onPress: handleRemoveVat }}
        />
      )}
      {openTemplate && (
        <TemplateSheet
          template={openTemplate}
          isNew={!templates.some((template) => template.id === openTemplate.id)}
          isDefault={templates.length === 0 || openTemplate.id === defaultTemplateId}
          onSubmit={(fields, isDefault) => handleSubmit(openTemplate, fields, isDefault)}
          onDelete={() => changeTemplate(openTemplate, { deleted: true })}
          onClose={() => setOpenTemplate(null)}
        />
      )}
    </>
  );
}
