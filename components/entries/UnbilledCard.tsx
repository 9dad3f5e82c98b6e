import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { SummaryCard } from '@/components/ui/SummaryCard';
import { Text } from '@/components/ui/Text';
import { formatEuro } from '@/domain/money';
import { usePressGuard } from '@/hooks/use-press-guard';
import { formatHours, joinDetails } from '@/locales/format';
import type { UnbilledSummary } from '@/types/entry';

interface UnbilledCardProps {
  unbilled: UnbilledSummary;
  clientId: string | null;
}

export function UnbilledCard({ unbilled, clientId }: UnbilledCardProps): ReactNode {
  const { t } = useTranslation();
  const { amountCents, hourHundredths, hasOpenEntries, conceptIds, conceptAmountCents } = unbilled;
  const hasConcepts = conceptIds.length > 0;
  const caption = joinDetails(
    hourHundredths > 0 && formatHours(hourHundredths),
    t('entries.unbilled.exclVat'),
  );

  const handleOpenConcepts = usePressGuard(() => {
    if (conceptIds.length === 1) router.push(`/concept/${conceptIds[0]}`);
    else router.navigate('/invoices');
  });

  function handleInvoice(): void {
    router.push({ pathname: '/invoice/new', params: clientId ? { clientId } : {} });
  }

  return (
    <SummaryCard
      label={t('entries.unbilled.label')}
      amount={formatEuro(amountCents)}
      caption={hasOpenEntries || hasConcepts ? caption : t('entries.unbilled.nothing')}
      action={
        (hasOpenEntries || hasConcepts) && (
          <Button
            variant="accent"
            size="small"
            label={t(hasOpenEntries ? 'entries.unbilled.invoice' : 'entries.unbilled.openConcept')}
            onPress={hasOpenEntries ? handleInvoice : handleOpenConcepts}
          />
        )
      }
    >
      {hasOpenEntries && hasConcepts && (
        <Pressable
          role="button"
          onPress={handleOpenConcepts}
          className="-my-3 min-h-11 flex-row items-center gap-1.5 py-3 active:opacity-70"
        >
          <Icon name="document-text-outline" size={16} tone="onSummary" />
          <Text variant="captionStrong" tone="onSummary" className="shrink">
            {t('entries.unbilled.inConcepts', {
              count: conceptIds.length,
              amount: formatEuro(conceptAmountCents),
            })}
          </Text>
          <Icon name="chevron-forward" size={14} tone="onSummary" />
        </Pressable>
      )}
    </SummaryCard>
  );
}
