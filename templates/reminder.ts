import { formatDate } from '@/domain/dates';
import { formatIban } from '@/domain/identifiers';
import { formatEuro } from '@/domain/money';
import type { ReminderText } from '@/domain/schemas/reminder-form';
import { t } from '@/locales/i18n';
import type { InvoiceContent } from '@/types/invoice';

/** The text that a payment reminder starts with. The user can edit it. */
export function buildReminderText(invoice: InvoiceContent): ReminderText {
  const { number, clientSnapshot: client, profileSnapshot: profile } = invoice;
  return {
    subject: t('invoices.reminder.subject', { number }),
    body: t('invoices.reminder.body', {
      number,
      name: client.contact || client.name,
      invoiceDate: formatDate(invoice.invoiceDate),
      dueDate: formatDate(invoice.dueDate),
      amount: formatEuro(invoice.totalCents),
      iban: formatIban(profile.iban),
      tradeName: profile.tradeName,
    }),
  };
}
