import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { DateTile } from '@/components/ui/DateTile';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { calculateLineCents, formatEuro } from '@/domain/money';
import { formatDatedQuantity } from '@/locales/format';
import type { SyncNoticeOf } from '@/types/sync';

import { DismissButton } from './DismissButton';
import { DocumentRow } from './DocumentRow';
import { HiddenEntryCount, MAX_SHOWN_ENTRY_COUNT } from './HiddenEntryCount';
import { NoticeLayout } from './NoticeLayout';

interface BilledTwiceViewProps {
  notice: SyncNoticeOf<'billedTwice'>;
}

export function BilledTwiceView({ notice }: BilledTwiceViewProps): ReactNode {
  const { t } = useTranslation();
  const { invoices, entries } = notice;
  const [first, second] = invoices;
  // Crediting the unpaid one needs no refund.
  const invoiceToCredit = second.paidOn && !first.paidOn ? first : second;

  return (
    <NoticeLayout
      notice={notice}
      message={t('sync.billedTwice.message', { client: second.clientSnapshot.name })}
      footer={
        <>
          <Button
            label={t('sync.billedTwice.credit', { number: invoiceToCredit.number })}
            onPress={() => router.push(`/invoice/${invoiceToCredit.id}/credit-note`)}
          />
          <DismissButton noticeId={notice.id} />
        </>
      }
    >
      <RowGroup>
        <DocumentRow invoice={first} />
        <DocumentRow invoice={second} />
      </RowGroup>
      <Notice message={t('sync.billedTwice.hint')} />
      <SectionHeader title={t('sync.billedTwice.entries')} />
      <RowGroup>
        {entries.slice(0, MAX_SHOWN_ENTRY_COUNT).map((entry) => (
          <ListRow
            key={entry.entryId}
            leading={<DateTile date={entry.date} />}
            title={entry.description || t('sync.noDescription')}
            subtitle={formatDatedQuantity(entry)}
            amount={formatEuro(calculateLineCents(entry.quantityHundredths, entry.priceCents))}
          />
        ))}
      </RowGroup>
      <HiddenEntryCount entryCount={entries.length} />
    </NoticeLayout>
  );
}
