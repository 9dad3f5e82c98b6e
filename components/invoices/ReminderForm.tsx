import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { RowGroup } from '@/components/ui/RowGroup';
import { StackScreen } from '@/components/ui/StackScreen';
import { ValueRow } from '@/components/ui/ValueRow';
import { reminderFormSchema, type ReminderText } from '@/domain/schemas/reminder-form';
import type { InvoiceDetails } from '@/hooks/invoices/use-invoice-details';
import { useSendReminder } from '@/hooks/invoices/use-send-reminder';
import { useUnsavedChangesGuard } from '@/hooks/use-unsaved-changes-guard';
import { getInvoiceFileName } from '@/templates/file-names';
import { buildReminderText } from '@/templates/reminder';

interface ReminderFormProps {
  details: InvoiceDetails;
}

export function ReminderForm({ details }: ReminderFormProps): ReactNode {
  const { t } = useTranslation();
  const { invoice, status, clientEmail } = details;
  const { hasMailApp, isSending, sendReminder } = useSendReminder(details);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(reminderFormSchema),
    defaultValues: buildReminderText(invoice),
  });
  const { closeWithoutAsking } = useUnsavedChangesGuard(formState.isDirty);

  async function handleSend(text: ReminderText): Promise<void> {
    if (await sendReminder(text)) closeWithoutAsking();
  }

  return (
    <StackScreen
      title={t('invoices.reminder.title')}
      leading="close"
      footer={
        <Button
          label={t(hasMailApp ? 'invoices.reminder.openMail' : 'invoices.reminder.share')}
          icon={hasMailApp ? 'mail-outline' : 'share-outline'}
          isBusy={isSending}
          onPress={handleSubmit(handleSend)}
        />
      }
    >
      {status.type !== 'overdue' && (
        <Notice
          tone="warning"
          title={t('invoices.reminder.notOverdueTitle')}
          message={t('invoices.reminder.notOverdueMessage')}
        />
      )}
      {hasMailApp ? (
        <>
          <RowGroup>
            <ValueRow
              label={t('invoices.reminder.recipient')}
              value={clientEmail}
              placeholder={t('invoices.reminder.noRecipient')}
            />
          </RowGroup>
          <FormTextField
            control={control}
            name="subject"
            label={t('invoices.reminder.subjectLabel')}
          />
        </>
      ) : (
        <Notice message={t('invoices.reminder.noMailApp')} />
      )}
      <FormTextField
        control={control}
        name="body"
        label={t('invoices.reminder.bodyLabel')}
        multiline
        isTall
      />
      <RowGroup>
        <ListRow
          leading={<IconTile icon="attach" variant="neutral" />}
          title={t('invoices.reminder.attachment')}
          subtitle={getInvoiceFileName(invoice, 'pdf')}
        />
      </RowGroup>
    </StackScreen>
  );
}
