import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { useLayout } from '@/hooks/use-layout';
import { useSplitView } from '@/hooks/use-split-view';

import type { DetailName } from './detail-screens';

interface MoreRowProps {
  name: DetailName;
  /** The screen that a press opens, if it is not `name`. */
  target?: DetailName;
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
      onPress={() => openDetail(target, `/${target}`)}
    />
  );
}
