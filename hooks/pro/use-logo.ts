import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDependencies } from '@/context/DependenciesProvider';
import { useAttemptWrite } from '@/hooks/use-attempt-write';
import { useDialog } from '@/hooks/use-dialog';
import { usePendingState } from '@/hooks/use-pending-state';
import { useQuery } from '@/hooks/use-query';
import { chooseLogo, getLogoState, type LogoState, saveLogo } from '@/services/pro/logo';

export type LogoFailure = 'permissionDenied' | 'tooLarge' | 'unreadable';

interface LogoEditor {
  state: LogoState;
  failure: LogoFailure | null;
  isPicking: boolean;
  pickLogo: () => Promise<void>;
  removeLogo: () => Promise<void>;
}

export function useLogo(): LogoEditor {
  const { t } = useTranslation();
  const dependencies = useDependencies();
  const state = useQuery(getLogoState);
  const attemptWrite = useAttemptWrite();
  const { confirm } = useDialog();
  const [failure, setFailure] = useState<LogoFailure | null>(null);
  const [isPicking, trackPicking] = usePendingState();

  async function pickLogo(): Promise<void> {
    setFailure(null);
    const result = await trackPicking(() => chooseLogo(dependencies)).catch(
      () => 'unreadable' as const,
    );
    if (result === 'saved') dependencies.haptics.notifySuccess();
    else if (result !== 'cancelled') setFailure(result);
  }

  async function removeLogo(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('pro.logo.removeTitle'),
      message: t('pro.logo.removeMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed && attemptWrite(() => saveLogo(dependencies, null))) setFailure(null);
  }

  return { state, failure, isPicking, pickLogo, removeLogo };
}
