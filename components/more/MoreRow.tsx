import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { useLayout } from '@/hooks/use-layout';
import { useSplitView } from '@/hooks/use-split-view';

import { DETAIL_SCREENS } from './detail-screens';

interface MoreRowProps {
  /** A route in app/(stack)/. On a tablet it opens beside the list if it is in `DETAIL_SCREENS`. */
  name: string;
  /** The screen that a press opens, if it is not `name`. */
  target?: string;
  icon: IconName;
  title: string;
  subtitle: string;
  isLocked?: boolean;
}

export function MoreRow({
  name,
  target = name,
  icon,
  title,
  subtitle,
  isLocked = false,
}: MoreRowProps): ReactNode {
  const { t } = useTranslation();
  // With large text, a long title needs the tile's width to stay in one piece.
  const { isLargeText } = useLayout();
  const { selectedId, openDetail } = useSplitView();

  function handlePress(): void {
    if (target in DETAIL_SCREENS) openDetail(target, `/${target}`);
    else router.push(`/${target}`);
  }

  return (
    <ListRow
      leading={
        !isLargeText && <IconTile icon={icon} variant={name === 'pro' ? 'accent' : 'primary'} />
      }
      title={title}
      subtitle={subtitle}
      badge={isLocked ? { label: t('settings.proBadge'), tone: 'warning' } : undefined}
      hasChevron
      isSelected={selectedId === name}
      onPress={handlePress}
    />
  );
}
