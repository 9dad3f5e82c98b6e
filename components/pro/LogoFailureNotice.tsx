import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { Notice } from '@/components/ui/Notice';
import { MAX_LOGO_BYTES } from '@/domain/limits';
import type { LogoFailure } from '@/hooks/pro/use-logo';

interface LogoFailureNoticeProps {
  failure: LogoFailure;
}

export function LogoFailureNotice({ failure }: LogoFailureNoticeProps): ReactNode {
  const { t } = useTranslation();
  const isDenied = failure === 'permissionDenied';
  const settingsAction = {
    label: t('pro.logo.openSettings'),
    onPress: () => Linking.openSettings(),
  };

  return (
    <Notice
      tone={isDenied ? 'warning' : 'danger'}
      title={t(`pro.logo.${failure}.title`)}
      message={t(`pro.logo.${failure}.message`, { megabytes: MAX_LOGO_BYTES / 1024 / 1024 })}
      action={isDenied ? settingsAction : undefined}
    />
  );
}
