import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { type Control, useForm, type UseFormReturn, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useDependencies } from '@/context/DependenciesProvider';
import { getDefaultVatRate } from '@/domain/default-vat-rate';
import { formatEuroInput, parseEuro } from '@/domain/money';
import {
  type ClientEditorOutput,
  clientEditorSchema,
  type ClientEditorValues,
} from '@/domain/schemas/client-editor-form';
import { toClientFormValues } from '@/domain/schemas/client-form';
import type { TemplateEdit, TemplateItem } from '@/domain/template-edits';
import { useProfile } from '@/hooks/profile/use-profile';
import { useDialog } from '@/hooks/use-dialog';
import type { Client, VatRate } from '@/types/records';

import { useTemplates } from './use-client-queries';
import { useSaveClient } from './use-save-client';
import { type TemplateEditState, useTemplateEdits } from './use-template-edits';

export type ClientControl = Control<ClientEditorValues, unknown, ClientEditorOutput>;

interface ClientForm {
  form: UseFormReturn<ClientEditorValues, unknown, ClientEditorOutput>;
  values: ClientEditorValues;
  templateState: TemplateEditState;
  defaultVatRate: VatRate;
  isDirty: boolean;
  /** Resolves to `null` when the user cancels or the write fails. */
  saveForm: (output: ClientEditorOutput) => Promise<Client | null>;
}

/** The state of the client editor. Nothing is stored before `saveForm`, templates included. */
export function useClientForm(client: Client | undefined): ClientForm {
  const { t } = useTranslation();
  const { createId } = useDependencies();
  const { vatStatus, defaultRateCents } = useProfile();
  const { confirm } = useDialog();
  const saveClient = useSaveClient();
  const [clientId] = useState(() => client?.id ?? createId());
  const [hourlyTemplateId] = useState(createId);
  const storedTemplates = useTemplates(clientId);

  const defaultRate = defaultRateCents === null ? '' : formatEuroInput(defaultRateCents);
  const form = useForm({
    resolver: zodResolver(clientEditorSchema),
    values: { ...toClientFormValues(client), hourlyRate: client ? null : defaultRate },
    resetOptions: { keepDirtyValues: true, keepErrors: true },
  });
  const values = useWatch({ control: form.control }) as ClientEditorValues;
  const isVatExempt = client?.isVatExempt ?? false;
  const defaultVatRate = getDefaultVatRate(vatStatus, { ...values, isVatExempt });

  // A new client's first template follows the form until the user edits the template itself.
  const hourlyTemplate: TemplateItem = {
    id: hourlyTemplateId,
    deleted: false,
    name: t('clients.templates.hourlyName'),
    unit: 'hour',
    priceCents: parseEuro(values.hourlyRate ?? '') ?? undefined,
    vatRate: defaultVatRate,
  };
  const templateState = useTemplateEdits(
    values.hourlyRate === null ? storedTemplates : [hourlyTemplate],
    client ? client.defaultTemplateId : hourlyTemplateId,
  );

  function editTemplate(edit: TemplateEdit): void {
    if (edit.id === hourlyTemplateId) form.setValue('hourlyRate', null, { shouldDirty: true });
    templateState.editTemplate(edit);
  }

  async function confirmWithoutRate(): Promise<boolean> {
    const isConfirmed = await confirm({
      title: t('clients.withoutRate.title'),
      message: t('clients.withoutRate.message'),
      confirmLabel: t('clients.withoutRate.confirm'),
      cancelLabel: t('clients.withoutRate.cancel'),
    });
    if (!isConfirmed) form.setFocus('hourlyRate');
    return isConfirmed;
  }

  async function saveForm({ hourlyRate, ...fields }: ClientEditorOutput): Promise<Client | null> {
    const hasNoRate = !client && hourlyRate === null && templateState.edits.length === 0;
    if (hasNoRate && !(await confirmWithoutRate())) return null;

    const hourlyEdits = hourlyRate === null ? [] : [{ ...hourlyTemplate, priceCents: hourlyRate }];
    return saveClient({
      clientId,
      fields,
      templateEdits: [...hourlyEdits, ...templateState.edits],
      defaultTemplateId: templateState.defaultTemplateId,
    });
  }

  return {
    form,
    values,
    templateState: { ...templateState, editTemplate },
    defaultVatRate,
    isDirty: form.formState.isDirty || templateState.isDirty,
    saveForm,
  };
}
