import { useTranslation } from 'react-i18next';

import { useDependencies } from '@/context/DependenciesProvider';
import type { TemplateEdit } from '@/domain/template-edits';
import { useAttemptWriteWithResult } from '@/hooks/use-attempt-write';
import { useDialog } from '@/hooks/use-dialog';
import { formatTemplateRate } from '@/locales/format';
import {
  listRepricedEntries,
  saveClient,
  type SaveClientRequest,
} from '@/services/clients/save-client';
import type { Client } from '@/types/records';

type SaveClient = (
  request: Omit<SaveClientRequest, 'repricedTemplateIds'>,
) => Promise<Client | null>;

/** Asks for each changed price or VAT rate whether open entries follow, then saves. */
export function useSaveClient(): SaveClient {
  const { t } = useTranslation();
  const dependencies = useDependencies();
  const { choose } = useDialog();
  const attemptWriteWithResult = useAttemptWriteWithResult();

  async function askToReprice(edit: TemplateEdit): Promise<'reprice' | 'keep' | null> {
    const count = listRepricedEntries(dependencies.database, edit).length;
    if (count === 0) return 'keep';
    return choose({
      title: t('clients.repricing.title'),
      message: t('clients.repricing.message', {
        count,
        name: edit.name,
        summary: formatTemplateRate(edit),
      }),
      options: [
        { value: 'reprice', label: t('clients.repricing.confirm') },
        { value: 'keep', label: t('clients.repricing.keep'), variant: 'secondary' },
      ],
    });
  }

  return async function confirmAndSaveClient(request) {
    const repricedTemplateIds: string[] = [];
    for (const edit of request.templateEdits) {
      const answer = await askToReprice(edit);
      if (answer === null) return null;
      if (answer === 'reprice') repricedTemplateIds.push(edit.id);
    }

    const client = attemptWriteWithResult(() =>
      saveClient(dependencies, { ...request, repricedTemplateIds }),
    );
    if (client) dependencies.haptics.notifySuccess();
    return client;
  };
}
