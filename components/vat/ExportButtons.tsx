import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Columns } from '@/components/ui/Columns';
import type { VatOverview } from '@/domain/vat-overview';
import { useShareVatOverview } from '@/hooks/vat/use-share-vat-overview';

interface ExportButtonsProps {
  overview: VatOverview;
}

const BUTTONS = [
  { format: 'pdf', variant: 'secondary' },
  { format: 'xlsx', variant: 'primary' },
] as const;

export function ExportButtons({ overview }: ExportButtonsProps): ReactNode {
  const { t } = useTranslation();
  const { shareOverview, busyFormat } = useShareVatOverview();

  return (
    <Columns>
      {BUTTONS.map(({ format, variant }) => (
        <Button
          key={format}
          variant={variant}
          icon="share-outline"
          label={t(`vatOverview.export.${format}`)}
          isBusy={busyFormat === format}
          isDisabled={busyFormat !== null && busyFormat !== format}
          onPress={() => shareOverview(overview, format)}
        />
      ))}
    </Columns>
  );
}
