import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ExplanationRow } from '@/components/ui/ExplanationRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { StackScreen } from '@/components/ui/StackScreen';

const TOPICS = [
  { key: 'device', icon: 'phone-portrait-outline' },
  { key: 'tracking', icon: 'eye-off-outline' },
  { key: 'account', icon: 'lock-closed-outline' },
  { key: 'payment', icon: 'card-outline' },
  { key: 'deletion', icon: 'trash-outline' },
] as const;

export function PrivacyScreen(): ReactNode {
  const { t } = useTranslation();

  return (
    <StackScreen title={t('settings.privacy.title')}>
      <RowGroup>
        {TOPICS.map(({ key, icon }) => (
          <ExplanationRow
            key={key}
            icon={icon}
            title={t(`settings.privacy.${key}.title`)}
            message={t(`settings.privacy.${key}.message`)}
          />
        ))}
      </RowGroup>
    </StackScreen>
  );
}
