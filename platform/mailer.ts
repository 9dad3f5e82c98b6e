import { composeAsync, isAvailableAsync, MailComposerStatus } from 'expo-mail-composer';
import { Platform } from 'react-native';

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
    // On Android, `status` is `SENT` even when the user discarded the mail.
    if (Platform.OS === 'android') return 'unknown';
    return status === MailComposerStatus.SENT ? 'sent' : 'cancelled';
  },
};
