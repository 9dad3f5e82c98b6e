import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { setEntryFilter } from '@/store/entry-filter-store';
import type { Client } from '@/types/records';

interface ClientFilterProps {
  clients: Client[];
  clientId: string | null;
}

export function ClientFilter({ clients, clientId }: ClientFilterProps): ReactNode {
  const { t } = useTranslation();

  return (
    <ChipRow>
      <Chip
        label={t('entries.list.allClients')}
        isSelected={clientId === null}
        onPress={() => setEntryFilter(null)}
      />
      {clients.map(({ id, name, archived }) => (
        <Chip
          key={id}
          label={name}
          accessibilityLabel={t('entries.list.filterByClient', { name })}
          icon={archived ? 'archive-outline' : undefined}
          isSelected={id === clientId}
          onPress={() => setEntryFilter(id)}
        />
      ))}
    </ChipRow>
  );
}
