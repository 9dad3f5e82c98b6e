import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { Notice } from '@/components/ui/Notice';
import type { EntryForm } from '@/hooks/entries/use-entry-form';

interface TemplateChipsProps {
  form: EntryForm;
}

export function TemplateChips({ form }: TemplateChipsProps): ReactNode {
  const { t } = useTranslation();
  const { clientId, templateId } = form.values;

  if (!clientId) return null;

  if (form.templates.length === 0) {
    return (
      <Notice
        tone={form.formState.errors.templateId ? 'danger' : 'warning'}
        title={t('entries.editor.noTemplatesTitle')}
        message={t('entries.editor.noTemplatesMessage')}
        action={{
          label: t('entries.editor.noTemplatesAction'),
          onPress: () => router.push(`/client/${clientId}`),
        }}
      />
    );
  }

  return (
    <ChipRow>
      {form.templates.map((template) => (
        <Chip
          key={template.id}
          label={template.name ?? t('entries.editor.unknownTemplate')}
          isSelected={template.id === templateId}
          onPress={() => form.selectTemplate(template)}
        />
      ))}
    </ChipRow>
  );
}
