import type { Mailer } from '@/types/platform';

import { showDialog } from './dom';

export const browserMailer: Mailer = {
  isAvailable: async () => true,

  async composeMail({ recipient, subject, body, attachment }) {
    const result = await showDialog(
      'Mail composer',
      [`To: ${recipient}\nSubject: ${subject}\nAttachment: ${attachment.name}\n\n${body}`],
      [
        { label: 'Send', result: 'sent' },
        { label: 'Cancel', result: 'cancelled' },
      ],
    );
    return result === 'sent' ? 'sent' : 'cancelled';
  },
};
