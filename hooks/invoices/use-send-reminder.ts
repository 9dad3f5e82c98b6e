import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDependencies } from '@/context/DependenciesProvider';
import type { ReminderText } from '@/domain/schemas/reminder-form';
import { useAttemptWrite } from '@/hooks/use-attempt-write';
import { useDialog } from '@/hooks/use-dialog';
import { useToast } from '@/hooks/use-toast';
import { composeReminder } from '@/services/invoices/compose-reminder';
import { markReminded } from '@/services/invoices/invoice-state';

import { useAttemptShare } from './use-attempt-share';
import type { InvoiceDetails } from './use-invoice-details';

interface ReminderSender {
  hasMailApp: boolean;
  isSending: boolean;
  /** Resolves to whether the reminder was sent and recorded. */
  sendReminder: (text: ReminderText) => Promise<boolean>;
}

export function useSendReminder({ invoice, clientEmail }: InvoiceDetails): ReminderSender {
  const { t } = useTranslation();
  const dependencies = useDependencies();
  const { mailer, haptics } = dependencies;
  const { confirm } = useDialog();
  const { showToast } = useToast();
  const attemptWrite = useAttemptWrite();
  const { isSharing, attemptShare } = useAttemptShare();
  const [hasMailApp, setHasMailApp] = useState(true);

  useEffect(() => {
    void mailer.isAvailable().then(setHasMailApp);
  }, [mailer]);

  function confirmSent(): Promise<boolean> {
    return confirm({
      title: t('invoices.reminder.confirmTitle'),
      message: t('invoices.reminder.confirmMessage'),
      confirmLabel: t('invoices.reminder.confirmSent'),
      cancelLabel: t('invoices.reminder.confirmNotSent'),
    });
  }

  async function sendReminder(text: ReminderText): Promise<boolean> {
    const message = { ...text, recipient: clientEmail };
    const result = await attemptShare(() => composeReminder(dependencies, invoice, message));
    const isSent = result === 'unknown' ? await confirmSent() : result === 'sent';
    if (!isSent || !attemptWrite(() => markReminded(dependencies, invoice.id))) return false;

    haptics.notifySuccess();
    showToast({ message: t('invoices.reminder.sent') });
    return true;
  }

  return { hasMailApp, isSending: isSharing, sendReminder };
}
