import { useTranslation } from 'react-i18next';

import { useDependencies } from '@/context/DependenciesProvider';
import { formatDate, getToday } from '@/domain/dates';
import { useAttemptWrite } from '@/hooks/use-attempt-write';
import { useDialog } from '@/hooks/use-dialog';
import { useToast } from '@/hooks/use-toast';
import { setPaidOn } from '@/services/invoices/invoice-state';
import type { Invoice } from '@/types/invoice';
import type { IsoDate } from '@/types/records';

/** Returns a function that marks the invoice as paid on a date, or as unpaid for `null`. */
export function useSetPaidOn(invoice: Invoice): (paidOn: IsoDate | null) => void {
  const { t } = useTranslation();
  const dependencies = useDependencies();
  const { showMessage } = useDialog();
  const { showToast } = useToast();
  const attemptWrite = useAttemptWrite();

  function writePaidOn(paidOn: IsoDate | null): boolean {
    return attemptWrite(() => setPaidOn(dependencies, invoice.id, paidOn));
  }

  return function changePaidOn(paidOn) {
    if (paidOn && paidOn > getToday(dependencies.clock.getNow())) {
      void showMessage({
        title: t('invoices.payment.futureDateTitle'),
        message: t('invoices.payment.futureDateMessage'),
      });
      return;
    }
    if (!writePaidOn(paidOn)) return;
    dependencies.haptics.notifySuccess();
    showToast({
      message: paidOn
        ? t('invoices.payment.markedPaid', { date: formatDate(paidOn) })
        : t('invoices.payment.markedUnpaid'),
      onUndo: () => writePaidOn(invoice.paidOn),
    });
  };
}
