import { useContext, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { type AskQuestion, DialogContext } from '@/context/dialog-context';

interface MessageOptions {
  title: string;
  message?: string;
}

interface ConfirmOptions extends MessageOptions {
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export interface DialogApi {
  choose: AskQuestion;
  confirm: (options: ConfirmOptions) => Promise<boolean>;
  showMessage: (options: MessageOptions) => Promise<void>;
}

export function useDialog(): DialogApi {
  const { t } = useTranslation();
  const choose = useContext(DialogContext);

  return useMemo(
    () => ({
      choose,
      async confirm({ confirmLabel, isDestructive, ...question }) {
        const variant = isDestructive ? 'danger' : 'primary';
        const answer = await choose({
          ...question,
          options: [{ value: true, label: confirmLabel, variant }],
        });
        return answer === true;
      },
      async showMessage(options) {
        await choose({ ...options, options: [], cancelLabel: t('common.ok') });
      },
    }),
    [choose, t],
  );
}
