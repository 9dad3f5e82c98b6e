import type { SheetOption } from '@/components/ui/OptionSheet';
import { t } from '@/locales/i18n';
import type { VatRate } from '@/types/records';

export function buildVatOptions<Rate extends VatRate>(rates: readonly Rate[]): SheetOption<Rate>[] {
  return rates.map((rate) => ({
    value: rate,
    label: t('invoiceEditor.vatRate', { rate }),
    description: t(`invoiceEditor.vatRates.rate${rate as VatRate}`),
  }));
}
