import { zodResolver } from '@hookform/resolvers/zod';
import { useCallback, useEffect, useEffectEvent, useRef } from 'react';
import { useForm, type UseFormReturn, useWatch } from 'react-hook-form';

import { useDependencies } from '@/context/DependenciesProvider';
import { getRate } from '@/domain/entries/entry-rate';
import {
  type EntryFormOutput,
  entryFormSchema,
  type EntryFormValues,
} from '@/domain/schemas/entry-form';
import { useQuery } from '@/hooks/use-query';
import { useToday } from '@/hooks/use-today';
import { getLastTimes } from '@/services/entries/entry-defaults';
import { getDefaultOption, listTemplateOptions } from '@/services/entries/template-options';
import type { ListedEntry, TemplateOption } from '@/types/entry';

export interface EntryForm extends UseFormReturn<EntryFormValues, unknown, EntryFormOutput> {
  values: EntryFormValues;
  templates: TemplateOption[];
  changeValues: (changes: Partial<EntryFormValues>) => void;
  selectClient: (clientId: string) => void;
  selectTemplate: (template: TemplateOption) => void;
}

interface EntryFormOptions {
  /** When they change, the fields that the user has not touched follow. */
  savedValues: EntryFormValues;
  entry?: ListedEntry;
  /** Whether selecting a template pre-fills the times of its last entry, until the user enters their own. */
  suggestsTimes: boolean;
}

function serializeTimes({ mode, quantity, start, end, breakMinutes }: EntryFormValues): string {
  return [mode, quantity, start, end, breakMinutes].join();
}

export function useEntryForm({ savedValues, entry, suggestsTimes }: EntryFormOptions): EntryForm {
  const { database } = useDependencies();
  const today = useToday();
  const form = useForm<EntryFormValues, unknown, EntryFormOutput>({
    resolver: zodResolver(entryFormSchema),
    values: savedValues,
    resetOptions: { keepDirtyValues: true },
  });
  const { isSubmitted } = form.formState;
  const values = { ...savedValues, ...useWatch({ control: form.control }) };
  const { clientId } = values;
  const templates = useQuery(
    useCallback((database) => listTemplateOptions(database, clientId, entry), [clientId, entry]),
  );
  const suggestedTimes = useRef(suggestsTimes ? serializeTimes(savedValues) : null);

  function hasEditedTimes(): boolean {
    return serializeTimes(form.getValues()) !== suggestedTimes.current;
  }

  function changeValues(changes: Partial<EntryFormValues>): void {
    for (const [name, value] of Object.entries(changes)) {
      form.setValue(name as keyof EntryFormValues, value, { shouldDirty: true });
    }
    if (isSubmitted) void form.trigger();
  }

  function selectTemplate(template: TemplateOption): void {
    changeValues({ templateId: template.id, ...getRate(template) });
    if (hasEditedTimes()) return;
    changeValues(getLastTimes(database, template, today));
    suggestedTimes.current = serializeTimes(form.getValues());
  }

  function selectClient(nextClientId: string): void {
    const needsHours = hasEditedTimes() && form.getValues('unit') === 'hour';
    const template = getDefaultOption(database, nextClientId, { entry, needsHours });
    changeValues({ clientId: nextClientId, templateId: null });
    if (template) selectTemplate(template);
  }

  // The client's templates can be added, repriced or deleted while this form is open.
  const applyTemplateChanges = useEffectEvent(() => {
    const current = form.getValues();
    if (!clientId || current.clientId !== clientId) return;

    const template = templates.find((option) => option.id === current.templateId);
    if (template) changeValues(getRate(template));
    else selectClient(clientId);
  });
  useEffect(() => applyTemplateChanges(), [templates]);

  return { ...form, values, templates, changeValues, selectClient, selectTemplate };
}
