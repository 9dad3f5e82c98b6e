import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import type { Omission } from '@/hooks/handover/use-share-handover';

interface OmissionsSheetProps {
  omissions: Omission[];
  onShare: () => Promise<void>;
  onClose: () => void;
}

export function OmissionsSheet({ omissions, onShare, onClose }: OmissionsSheetProps): ReactNode {
  const { t } = useTranslation();

  return (
    <Sheet
      isOpen={omissions.length > 0}
      title={t('handover.omissions.title', { count: omissions.length })}
      onClose={onClose}
      footer={
        <Button icon="share-outline" label={t('handover.omissions.share')} onPress={onShare} />
      }
    >
      <Text tone="secondary" className="px-1">
        {t('handover.omissions.message')}
      </Text>
      <RowGroup>
        {omissions.map(({ document, cause }, index) => (
          <ListRow key={index} title={document} subtitle={cause} maxLines={0} />
        ))}
      </RowGroup>
    </Sheet>
  );
}
