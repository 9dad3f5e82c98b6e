import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDependencies } from '@/context/DependenciesProvider';
import type { VatOverview } from '@/domain/vat-overview';
import { useAttemptAction } from '@/hooks/use-attempt-action';
import { shareVatOverview, type OverviewFormat } from '@/services/vat/vat-overview';

interface OverviewSharing {
  shareOverview: (overview: VatOverview, format: OverviewFormat) => Promise<void>;
  /** The format being shared, or `null`. */
  busyFormat: OverviewFormat | null;
}

export function useShareVatOverview(): OverviewSharing {
  const { t } = useTranslation();
  const dependencies = useDependencies();
  const attemptAction = useAttemptAction();
  const [busyFormat, setBusyFormat] = useState<OverviewFormat | null>(null);

  async function shareOverview(overview: VatOverview, format: OverviewFormat): Promise<void> {
    setBusyFormat(format);
    await attemptAction(
      () => shareVatOverview(dependencies, overview, format),
      t('vatOverview.export.failed'),
    );
    setBusyFormat(null);
  }

  return { shareOverview, busyFormat };
}
