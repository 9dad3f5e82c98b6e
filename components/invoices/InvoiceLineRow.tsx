import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { formatEuro } from '@/domain/money';
import { formatQuantityWithUnit } from '@/locales/format';
import { formatDateRange } from '@/templates/date-range';
import { getVatRateLabel } from '@/templates/invoice/vat-wording';
import type { InvoiceContent, InvoiceLine } from '@/types/invoice';

interface InvoiceLineRowProps {
  line: InvoiceLine;
  invoice: InvoiceContent;
}

export function InvoiceLineRow({ line, invoice }: InvoiceLineRowProps): ReactNode {
  const { t } = useTranslation();
  const rate = t('invoices.detail.lineRate', {
    quantity: formatQuantityWithUnit(line.quantityHundredths, line.unit),
    price: formatEuro(line.priceCents),
  });
  const dates = formatDateRange(line.date, line.endDate);
  const details = line.date === line.endDate ? [`${dates} · ${rate}`] : [dates, rate];

  return (
    <ListRow
      title={line.title}
      subtitle={[...details, line.description].filter(Boolean).join('\n')}
      amount={formatEuro(line.lineExclCents)}
      amountCaption={getVatRateLabel(line.vatRate, invoice)}
      maxLines={0}
    />
  );
}
