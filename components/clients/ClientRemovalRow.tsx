import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActionRow } from '@/components/ui/ActionRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Text } from '@/components/ui/Text';
import { useIsClientInUse } from '@/hooks/clients/use-client-queries';
import { useClientRemoval } from '@/hooks/clients/use-client-removal';
import { useCloseScreen } from '@/hooks/use-close-screen';
import type { Client } from '@/types/records';

interface ClientRemovalRowProps {
  client: Client;
  onDeleted: () => void;
}

/** Offers archiving, and deletion too for a client that nothing refers to. */
export function ClientRemovalRow({ client, onDeleted }: ClientRemovalRowProps): ReactNode {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const isInUse = useIsClientInUse(client.id);
  const { archiveClient, deleteClient } = useClientRemoval(client);

  if (client.archived && isInUse) return null;

  async function handleArchive(): Promise<void> {
    if (await archiveClient()) closeScreen();
  }

  async function handleDelete(): Promise<void> {
    if (await deleteClient()) onDeleted();
  }

  return (
    <View className="gap-1.5 pt-3">
      <RowGroup>
        {!client.archived && (
          <ActionRow
            icon="archive-outline"
            label={t('clients.archive.action')}
            onPress={handleArchive}
          />
        )}
        {!isInUse && (
          <ActionRow
            icon="trash-outline"
            tone="danger"
            label={t('clients.delete.action')}
            onPress={handleDelete}
          />
        )}
      </RowGroup>
      {isInUse && (
        <Text variant="caption" tone="secondary" className="px-1">
          {t('clients.archive.hint')}
        </Text>
      )}
    </View>
  );
}
