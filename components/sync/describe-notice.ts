import type { Href } from 'expo-router';

import type { IconName } from '@/components/ui/Icon';
import { getYear } from '@/domain/dates';
import { formatInvoiceNumber } from '@/domain/numbering';
import { t } from '@/locales/i18n';
import type { Concept } from '@/types/invoice';
import type { SyncNotice } from '@/types/sync';

export interface NoticeDescription {
  icon: IconName;
  title: string;
  summary: string;
}

export function getNoticeHref({ id }: SyncNotice): Href {
  return { pathname: '/sync-notice/[id]', params: { id } };
}

export function getTypedNumber({ invoiceDate, sequence }: Concept): string {
  return formatInvoiceNumber(getYear(invoiceDate), sequence ?? 0);
}

export function describeNotice(notice: SyncNotice): NoticeDescription {
  switch (notice.kind) {
    case 'numberConflict':
      return {
        icon: 'swap-horizontal-outline',
        title: t('sync.numberConflict.title', { number: notice.invoice.number }),
        summary: t('sync.numberConflict.summary', { client: notice.invoice.clientSnapshot.name }),
      };
    case 'conceptNumberConflict':
      return {
        icon: 'create-outline',
        title: t('sync.conceptNumberConflict.title', { number: getTypedNumber(notice.concept) }),
        summary: t('sync.conceptNumberConflict.summary'),
      };
    case 'billedTwice': {
      const [first, second] = notice.invoices;
      return {
        icon: 'copy-outline',
        title: t('sync.billedTwice.title'),
        summary: t('sync.billedTwice.summary', { first: first.number, second: second.number }),
      };
    }
    case 'creditedTwice':
      return {
        icon: 'return-down-back-outline',
        title: t('sync.creditedTwice.title'),
        summary: t('sync.creditedTwice.summary', { number: notice.invoice.number }),
      };
    case 'entriesChanged':
      return {
        icon: 'time-outline',
        title: t('sync.entriesChanged.title'),
        summary: t('sync.entriesChanged.summary', { number: notice.invoice.number }),
      };
    case 'recordRejected':
      return {
        icon: 'cloud-offline-outline',
        title: t('sync.recordRejected.title'),
        summary: t('sync.recordRejected.summary'),
      };
    case 'logoRejected':
      return {
        icon: 'image-outline',
        title: t('sync.logoRejected.title'),
        summary: t('sync.logoRejected.summary'),
      };
  }
}
