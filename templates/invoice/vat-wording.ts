import { t } from '@/locales/i18n';
import type { InvoiceContent } from '@/types/invoice';
import type { VatRate } from '@/types/records';

export function hasTaxedLine({ vatGroups }: InvoiceContent): boolean {
  return vatGroups.some((group) => group.vatRate > 0);
}

/** A wholly exempt invoice may show neither a VAT rate nor a VAT amount. */
export function isWhollyExempt(content: InvoiceContent): boolean {
  const reason = content.zeroRateReason;
  return (reason === 'smallBusiness' || reason === 'exempt') && !hasTaxedLine(content);
}

/** The text of a line's VAT column: the rate, or a word for the reason that none is charged. */
export function getVatRateLabel(vatRate: VatRate, { zeroRateReason }: InvoiceContent): string {
  if (vatRate > 0 || zeroRateReason === null) return `${vatRate}%`;
  return t(`documents.zeroRate.${zeroRateReason}.column`);
}

function getReverseChargeDetails(content: InvoiceContent): string[] {
  const { profileSnapshot, clientSnapshot, reverseChargeRate } = content;
  return [
    profileSnapshot.vatId && t('documents.invoice.supplierVatId', { vatId: profileSnapshot.vatId }),
    clientSnapshot.vatId && t('documents.invoice.clientVatId', { vatId: clientSnapshot.vatId }),
    reverseChargeRate ? t('documents.invoice.reverseChargeRate', { rate: reverseChargeRate }) : '',
  ].filter(Boolean);
}

/** The statement that explains the 0% lines, and its details. `null` when there are none. */
export function getZeroRateNotice(
  content: InvoiceContent,
): { statement: string; details: string } | null {
  const reason = content.zeroRateReason;
  if (reason === null) return null;
  const scope = hasTaxedLine(content) ? 'someLines' : 'allLines';
  return {
    statement: t(`documents.zeroRate.${reason}.${scope}`),
    details: reason === 'reverseCharge' ? getReverseChargeDetails(content).join(' ') : '',
  };
}
