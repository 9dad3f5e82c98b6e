import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MissingFieldsNotice } from '@/components/profile/MissingFieldsNotice';
import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { DECIMAL_INPUT_PROPS, NAME_INPUT_PROPS } from '@/components/ui/input-props';
import { StackScreen } from '@/components/ui/StackScreen';
import { isBusinessAbroad } from '@/domain/default-vat-rate';
import { findMissingClientFields, type RequiredClientField } from '@/domain/invoice/missing-fields';
import type { ClientEditorOutput } from '@/domain/schemas/client-editor-form';
import { useClientForm } from '@/hooks/clients/use-client-form';
import { useMissingFieldErrors } from '@/hooks/use-missing-field-errors';
import { useUnsavedChangesGuard } from '@/hooks/use-unsaved-changes-guard';
import { announceCreatedClient } from '@/store/created-client-store';
import type { Client } from '@/types/records';

import { ArchivedNotice } from './ArchivedNotice';
import { ClientDetailFields } from './ClientDetailFields';
import { ClientInvoicingFields } from './ClientInvoicingFields';
import { ClientRemovalRow } from './ClientRemovalRow';
import { TemplateSection } from './TemplateSection';

interface ClientEditorProps {
  /** Without it, the editor creates a client. */
  client?: Client;
  /** The field that an invoice is missing. The editor then omits templates and archiving. */
  focusField?: RequiredClientField;
  /** The ClientPickerRow that waits for the new client. */
  pickerId?: string;
}

export function ClientEditor({ client, focusField, pickerId }: ClientEditorProps): ReactNode {
  const { t } = useTranslation();
  const { form, values, templateState, defaultVatRate, isDirty, saveForm } = useClientForm(client);
  const { control, handleSubmit } = form;
  const { closeWithoutAsking } = useUnsavedChangesGuard(isDirty);

  // Only a reverse-charge invoice asks for the client's VAT ID.
  const zeroRateReason = focusField === 'vatId' ? 'reverseCharge' : null;
  const missingFields = findMissingClientFields(values, zeroRateReason, {
    isEInvoice: focusField === 'kvk',
  });
  useMissingFieldErrors(form, focusField, missingFields);

  async function handleSave(output: ClientEditorOutput): Promise<void> {
    const savedClient = await saveForm(output);
    if (!savedClient) return;
    if (pickerId) announceCreatedClient({ pickerId, client: savedClient });
    closeWithoutAsking();
  }

  return (
    <StackScreen
      title={client?.name ?? t('clients.newClient')}
      leading="close"
      footer={<Button label={t('common.save')} onPress={handleSubmit(handleSave)} />}
    >
      {!!focusField && <MissingFieldsNotice fields={missingFields} />}
      {client?.archived && <ArchivedNotice client={client} />}
      <FormTextField
        control={control}
        name="name"
        label={t('clients.editor.name')}
        autoFocus={!client}
        {...NAME_INPUT_PROPS}
      />
      {values.hourlyRate !== null && (
        <FormTextField
          control={control}
          name="hourlyRate"
          label={t('clients.editor.hourlyRate')}
          prefix="€"
          suffix={t('clients.editor.exclVat')}
          {...DECIMAL_INPUT_PROPS}
        />
      )}
      {!focusField && (
        <TemplateSection
          state={templateState}
          defaultVatRate={defaultVatRate}
          isBusinessAbroad={isBusinessAbroad(values)}
        />
      )}
      <ClientDetailFields control={control} />
      <ClientInvoicingFields control={control} />
      {client && !focusField && <ClientRemovalRow client={client} onDeleted={closeWithoutAsking} />}
    </StackScreen>
  );
}
