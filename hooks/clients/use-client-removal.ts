import { useTranslation } from 'react-i18next';

import { useDependencies } from '@/context/DependenciesProvider';
import { getOpenCentsByClientId } from '@/db/client-usage';
import { formatEuro } from '@/domain/money';
import { useAttemptWrite } from '@/hooks/use-attempt-write';
import { useDialog } from '@/hooks/use-dialog';
import { useToast } from '@/hooks/use-toast';
import { removeClient, setClientArchived } from '@/services/clients/remove-client';
import type { Client } from '@/types/records';

/** The promises resolve to `false` when the user cancels or the write fails. */
interface ClientRemoval {
  archiveClient: () => Promise<boolean>;
  unarchiveClient: () => void;
  deleteClient: () => Promise<boolean>;
}

export function useClientRemoval(client: Client): ClientRemoval {
  const { t } = useTranslation();
  const dependencies = useDependencies();
  const { confirm } = useDialog();
  const { showToast } = useToast();
  const attemptWrite = useAttemptWrite();

  function unarchiveClient(): void {
    attemptWrite(() => setClientArchived(dependencies, client.id, false));
  }

  async function confirmArchiving(): Promise<boolean> {
    const openCents = getOpenCentsByClientId(dependencies.database).get(client.id);
    if (!openCents) return true;
    return confirm({
      title: t('clients.archive.openEntriesTitle'),
      message: t('clients.archive.openEntriesMessage', { amount: formatEuro(openCents) }),
      confirmLabel: t('clients.archive.openEntriesConfirm'),
    });
  }

  async function archiveClient(): Promise<boolean> {
    if (!(await confirmArchiving())) return false;
    return attemptWrite(() => {
      setClientArchived(dependencies, client.id, true);
      showToast({ message: t('clients.archive.done'), onUndo: unarchiveClient });
    });
  }

  async function deleteClient(): Promise<boolean> {
    const isConfirmed = await confirm({
      title: t('clients.delete.title'),
      message: t('clients.delete.message', { name: client.name }),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return false;
    return attemptWrite(() => {
      const isDeleted = removeClient(dependencies, client.id) === 'deleted';
      showToast({ message: t(isDeleted ? 'clients.delete.done' : 'clients.archive.done') });
    });
  }

  return { archiveClient, unarchiveClient, deleteClient };
}
