import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { DateTimePrompt } from '@/components/ui/DateTimePrompt';
import { useSetPaidOn } from '@/hooks/invoices/use-set-paid-on';
import { useToday } from '@/hooks/use-today';
import type { Invoice } from '@/types/invoice';

interface MarkPaidButtonProps {
  invoice: Invoice;
}

export function MarkPaidButton({ invoice }: MarkPaidButtonProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const setPaidOn = useSetPaidOn(invoice);
  const [isPromptOpen, setIsPromptOpen] = useState(false);

  return (
    <>
      <Button
        variant="accent"
        size="small"
        icon="checkmark"
        label={t('invoices.payment.markPaid')}
        onPress={() => setIsPromptOpen(true)}
      />
      {isPromptOpen && (
        <DateTimePrompt
          title={t('invoices.payment.paidOn')}
          mode="date"
          initialValue={today}
          onConfirm={setPaidOn}
          onClose={() => setIsPromptOpen(false)}
        />
      )}
    </>
  );
}
