import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDependencies } from '@/context/DependenciesProvider';
import type { VatOverview } from '@/domain/vat-overview';
import { useToast } from '@/hooks/use-toast';
import { shareVatOverview, type OverviewFormat } from '@/services/vat/vat-overview';

interface OverviewSharing {
  shareOverview: (overview: VatOverview, format: OverviewFormat) => Promise<void>;
  /** The format being shared, or `null`. */
  busyFormat: OverviewFormat | null;
}

export function useShareVatOverview(): OverviewSharing {
  const { t } = useTranslation();
  const dependencies = useDependencies();
  const { showToast } = useToast();
  const [busyFormat, setBusyFormat] = useState<OverviewFormat | null>(null);

  async function shareOverview(overview: VatOverview, format: OverviewFormat): Promise<void> {
    setBusyFormat(format);
    try {
      await shareVatOverview(dependencies, overview, format);
    } catch {
      showToast({ message: t('vatOverview.export.failed'), tone: 'danger' });
    } finally {
      setBusyFormat(null);
    }
  }

  return { shareOverview, busyFormat };
}
