import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { Text } from '@/components/ui/Text';
import { ValueRow } from '@/components/ui/ValueRow';
import { useClient, useClients } from '@/hooks/clients/use-client-queries';
import { useCreateClient } from '@/hooks/clients/use-create-client';
import type { Client } from '@/types/records';

interface ClientPickerRowProps {
  clientId: string | null;
  onChange: (client: Client) => void;
  error?: string;
}

/** A row for a RowGroup. It offers the active clients, and an archived one while it is selected. */
export function ClientPickerRow({ clientId, onChange, error }: ClientPickerRowProps): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const selectedClient = useClient(clientId);
  const clients = useClients().filter((client) => !client.archived || client.id === clientId);
  const createClient = useCreateClient(onChange);

  function handleSelect(id: string): void {
    const client = clients.find((candidate) => candidate.id === id);
    if (client && id !== clientId) onChange(client);
  }

  function handleCreate(): void {
    setIsOpen(false);
    createClient();
  }

  return (
    <>
      <ValueRow
        label={t('clients.client')}
        value={selectedClient?.name ?? ''}
        placeholder={t('clients.picker.placeholder')}
        error={error}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isOpen={isOpen}
        title={t('clients.picker.placeholder')}
        options={clients.map(({ id, name }) => ({
          value: id,
          label: name,
        }))}
        value={clientId}
        onSelect={handleSelect}
        onClose={() => setIsOpen(false)}
        footer={
          <>
            {clients.length === 0 && (
              <Text tone="secondary" className="px-1 pb-1">
                {t('clients.picker.empty')}
              </Text>
            )}
            <Button
              label={t('clients.newClient')}
              icon="add"
              variant={clients.length === 0 ? 'primary' : 'secondary'}
              onPress={handleCreate}
            />
          </>
        }
      />
    </>
  );
}
