import { composeAsync, isAvailableAsync, MailComposerStatus } from 'expo-mail-composer';

import type { Mailer } from '@/types/platform';

export const mailer: Mailer = {
  isAvailable: isAvailableAsync,

  async composeMail({ recipient, subject, body, attachment }) {
    const { status } = await composeAsync({
      recipients: recipient === '' ? [] : [recipient],
      subject,
      body,
      attachments: [attachment.uri],
    });
    return status === MailComposerStatus.SENT ? 'sent' : 'cancelled';
  },
};
