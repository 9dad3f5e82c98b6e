import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { NotFoundState } from '@/components/ui/NotFoundState';
import { StackScreen } from '@/components/ui/StackScreen';
import type { RequiredClientField } from '@/domain/invoice/missing-fields';
import { useClient } from '@/hooks/clients/use-client-queries';

import { ClientEditor } from './ClientEditor';

interface ClientEditorScreenProps {
  clientId: string;
  /** The field that an invoice is missing. */
  focusField?: RequiredClientField;
}

export function ClientEditorScreen({ clientId, focusField }: ClientEditorScreenProps): ReactNode {
  const { t } = useTranslation();
  const client = useClient(clientId);
  // A deletion that arrives while the editor is open must not discard the typed input.
  const [wasDeleted] = useState(client?.deleted);

  if (!client || wasDeleted) {
    return (
      <StackScreen title={t('clients.client')}>
        <NotFoundState title={t('clients.editor.notFoundTitle')} />
      </StackScreen>
    );
  }

  return <ClientEditor client={client} focusField={focusField} />;
}
