import type { Dependencies } from '@/types/dependencies';
import type { Invoice } from '@/types/invoice';
import type { MailMessage, MailResult } from '@/types/platform';

import { printInvoice } from './invoice-files';

type ReminderContext = Pick<
  Dependencies,
  'database' | 'printer' | 'mailer' | 'shareSheet' | 'clipboard'
>;

/** Opens the mail app with the invoice attached, or the share sheet when there is no mail app. */
export async function composeReminder(
  context: ReminderContext,
  invoice: Invoice,
  message: Omit<MailMessage, 'attachment'>,
): Promise<MailResult> {
  const { mailer, clipboard, shareSheet } = context;
  const attachment = await printInvoice(context, invoice);
  if (await mailer.isAvailable()) return mailer.composeMail({ ...message, attachment });

  // The share sheet takes a file but no text.
  await clipboard.copyText(message.body);
  await shareSheet.shareFile(attachment);
  return 'unknown';
}
