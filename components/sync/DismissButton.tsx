import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { useNoticeActions } from '@/hooks/sync/use-notice-actions';
import { useAttemptWrite } from '@/hooks/use-attempt-write';
import { useCloseScreen } from '@/hooks/use-close-screen';
import { useDialog } from '@/hooks/use-dialog';

interface DismissButtonProps {
  noticeId: string;
}

export function DismissButton({ noticeId }: DismissButtonProps): ReactNode {
  const { t } = useTranslation();
  const { confirm } = useDialog();
  const { dismissNotice } = useNoticeActions();
  const attemptWrite = useAttemptWrite();
  const closeScreen = useCloseScreen();

  async function handlePress(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('sync.dismissQuestion.title'),
      message: t('sync.dismissQuestion.message'),
      confirmLabel: t('sync.dismissQuestion.confirm'),
    });
    if (isConfirmed && attemptWrite(() => dismissNotice(noticeId))) closeScreen();
  }

  return <Button variant="ghost" size="small" label={t('sync.dismiss')} onPress={handlePress} />;
}
