import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useDependencies } from '@/context/DependenciesProvider';
import { useDialog } from '@/hooks/use-dialog';
import { shareInvoiceUbl } from '@/services/invoices/invoice-ubl';
import { getUblFieldLabel, type UblField } from '@/templates/ubl/missing-fields';
import type { Invoice } from '@/types/invoice';

import { useAttemptShare } from './use-attempt-share';

/** Only the fields that `fillMissingIdentifiers` covers can be supplied after sending. */
function getFieldHref(field: UblField, clientId: string): string | undefined {
  const hrefs: Partial<Record<UblField, string>> = {
    clientKvk: `/client/${clientId}?focus=kvk`,
    clientVatId: `/client/${clientId}?focus=vatId`,
    profileVatId: '/profile?focus=vatId',
  };
  return hrefs[field];
}

export function useShareUbl(invoice: Invoice): () => Promise<void> {
  const { t } = useTranslation();
  const dependencies = useDependencies();
  const { confirm, showMessage } = useDialog();
  const { attemptShare } = useAttemptShare();

  async function explainMissingFields(fields: UblField[]): Promise<void> {
    const title = t('invoices.ubl.missingTitle');
    const cause = t('invoices.ubl.missingMessage', {
      count: fields.length,
      fields: fields.map(getUblFieldLabel).join(', '),
    });
    const hrefs = fields.map((field) => getFieldHref(field, invoice.clientId));
    const [firstHref] = hrefs;

    if (firstHref && hrefs.every(Boolean)) {
      const message = `${cause} ${t('invoices.ubl.fillAdvice')}`;
      const confirmLabel = t('invoices.ubl.fill');
      if (await confirm({ title, message, confirmLabel })) router.push(firstHref);
    } else {
      await showMessage({ title, message: `${cause} ${t('invoices.ubl.frozenAdvice')}` });
    }
  }

  return async function shareUbl() {
    const missingFields = await attemptShare(() => shareInvoiceUbl(dependencies, invoice));
    if (missingFields?.length) await explainMissingFields(missingFields);
  };
}
