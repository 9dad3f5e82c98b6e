import type { BadgeProps } from '@/components/ui/Badge';
import type { InvoiceStatus } from '@/domain/invoice/status';
import { t } from '@/locales/i18n';

const STATUS_TONES: Record<InvoiceStatus['type'], BadgeProps['tone']> = {
  concept: 'neutral',
  sent: 'info',
  overdue: 'danger',
  paid: 'success',
  credited: 'warning',
  creditNote: 'warning',
};

export function getStatusBadge(status: InvoiceStatus): BadgeProps {
  const label =
    status.type === 'overdue'
      ? t('invoices.status.overdue', { count: status.dayCount })
      : t(`invoices.status.${status.type}`);
  return { label, tone: STATUS_TONES[status.type] };
}
