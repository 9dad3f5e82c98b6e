import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import type { TemplateItem } from '@/domain/template-edits';
import { formatTemplateRate } from '@/locales/format';
import type { Unit } from '@/types/records';

const UNIT_ICONS: Record<Unit, IconName> = {
  hour: 'time-outline',
  km: 'car-outline',
  day: 'sunny-outline',
  piece: 'cube-outline',
};

interface TemplateRowProps {
  template: TemplateItem;
  hasDefaultBadge: boolean;
  onPress: () => void;
}

export function TemplateRow({ template, hasDefaultBadge, onPress }: TemplateRowProps): ReactNode {
  const { t } = useTranslation();
  const { name, unit, priceCents } = template;

  return (
    <ListRow
      leading={<IconTile icon={UNIT_ICONS[unit]} variant="neutral" />}
      title={name}
      subtitle={
        priceCents === undefined
          ? t('clients.templates.noPrice')
          : formatTemplateRate({ ...template, priceCents })
      }
      badge={hasDefaultBadge ? { label: t('clients.templates.default'), tone: 'info' } : undefined}
      hasChevron={!hasDefaultBadge}
      onPress={onPress}
    />
  );
}
