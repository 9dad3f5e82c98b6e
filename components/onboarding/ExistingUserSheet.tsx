import { type Href, router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';

interface ExistingUserSheetProps {
  isOpen: boolean;
  onClose: () => void;
}

const OPTIONS = [
  { name: 'restore', icon: 'archive-outline', href: '/backup' },
  { name: 'signIn', icon: 'sync-outline', href: '/account' },
] as const;

export function ExistingUserSheet({ isOpen, onClose }: ExistingUserSheetProps): ReactNode {
  const { t } = useTranslation();

  function handleSelect(href: Href): void {
    onClose();
    router.push(href);
  }

  return (
    <Sheet isOpen={isOpen} title={t('profile.onboarding.existingUserTitle')} onClose={onClose}>
      <RowGroup>
        {OPTIONS.map(({ name, icon, href }) => (
          <ListRow
            key={name}
            leading={<IconTile icon={icon} />}
            title={t(`profile.onboarding.${name}.title`)}
            subtitle={t(`profile.onboarding.${name}.description`)}
            hasChevron
            onPress={() => handleSelect(href)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
