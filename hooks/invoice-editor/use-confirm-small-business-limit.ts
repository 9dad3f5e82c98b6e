import { useTranslation } from 'react-i18next';

import { useDependencies } from '@/context/DependenciesProvider';
import { formatEuro } from '@/domain/money';
import { SMALL_BUSINESS_LIMIT_CENTS } from '@/domain/small-business-limit';
import { useWriteProfile } from '@/hooks/profile/use-write-profile';
import { useDialog } from '@/hooks/use-dialog';
import { getCrossingRevenueCents } from '@/services/invoice-editor/small-business-crossing';

import type { InvoicePreview } from './use-invoice-preview';

/** Returns a function that resolves to whether the invoice may be sent, given the KOR limit. */
export function useConfirmSmallBusinessLimit({
  content,
  setReviewedContent,
}: InvoicePreview): () => Promise<boolean> {
  const { t } = useTranslation();
  const { database } = useDependencies();
  const { choose } = useDialog();
  const writeProfile = useWriteProfile();

  function switchToStandardStatus(): void {
    // The preview then reports the new total.
    setReviewedContent(content);
    writeProfile({ vatStatus: 'standard' }, { shouldRerate: true });
  }

  return async () => {
    const revenueCents = getCrossingRevenueCents(database, content);
    if (revenueCents === null) return true;

    const answer = await choose({
      title: t('invoiceEditor.smallBusinessLimit.title'),
      message: t('invoiceEditor.smallBusinessLimit.message', {
        year: content.year,
        revenue: formatEuro(revenueCents),
        limit: formatEuro(SMALL_BUSINESS_LIMIT_CENTS),
      }),
      options: [
        {
          value: 'changeStatus',
          label: t('invoiceEditor.smallBusinessLimit.changeStatus'),
          variant: 'primary',
        },
        {
          value: 'send',
          label: t('invoiceEditor.smallBusinessLimit.sendAnyway'),
          variant: 'secondary',
        },
      ],
    });
    if (answer === 'changeStatus') switchToStandardStatus();
    return answer === 'send';
  };
}
