import type { Href } from 'expo-router';

import type { IconName } from '@/components/ui/Icon';
import { formatDate } from '@/domain/dates';
import { formatDatedQuantity } from '@/locales/format';
import type { TypedRecord } from '@/types/sync-record';

export interface RecordDescription {
  icon: IconName;
  name?: string;
  /** The screen that shows the record. */
  href?: Href;
}

export function describeRecord({ type, record }: TypedRecord): RecordDescription {
  switch (type) {
    case 'profile':
      return { icon: 'business-outline', name: record.tradeName, href: '/profile' };
    case 'client':
      return { icon: 'person-outline', name: record.name, href: `/client/${record.id}` };
    case 'template':
      return { icon: 'pricetag-outline', name: record.name, href: `/client/${record.clientId}` };
    case 'entry':
      return {
        icon: 'time-outline',
        name: formatDatedQuantity(record),
        href: `/entry/${record.id}`,
      };
    case 'concept': {
      const name = formatDate(record.invoiceDate);
      return { icon: 'create-outline', name, href: `/concept/${record.id}` };
    }
    case 'invoice':
      return { icon: 'document-text-outline', name: record.number, href: `/invoice/${record.id}` };
    case 'timer':
      return { icon: 'stopwatch-outline' };
  }
}
