import { useTranslation } from 'react-i18next';

import { useDependencies } from '@/context/DependenciesProvider';
import { getLastSequence } from '@/db/counters';
import { isNumberTaken } from '@/db/invoices';
import { formatInvoiceNumber, parseSequence } from '@/domain/numbering';
import { useDialog } from '@/hooks/use-dialog';
import type { InvoiceContent } from '@/types/invoice';

type SequenceCheck = { sequence: number } | { message: string };

interface Numbering {
  /** Returns the typed sequence, or the reason why it cannot be used in `year`. */
  checkSequence: (text: string, year: number) => SequenceCheck;
  /** Asks whether an invoice whose number is taken may have the next free one. */
  confirmNextNumber: (content: InvoiceContent) => Promise<boolean>;
}

export function useNumbering(): Numbering {
  const { t } = useTranslation();
  const { database } = useDependencies();
  const { confirm } = useDialog();

  function checkSequence(text: string, year: number): SequenceCheck {
    const sequence = parseSequence(text, year);
    if (sequence === null) return { message: t('invoiceEditor.sequence.invalid', { year }) };
    return isNumberTaken(database, year, sequence)
      ? { message: t('invoiceEditor.problems.numberTaken') }
      : { sequence };
  }

  function confirmNextNumber({ number, year }: InvoiceContent): Promise<boolean> {
    const nextNumber = formatInvoiceNumber(year, getLastSequence(database, year) + 1);
    return confirm({
      title: t('invoiceEditor.sequence.takenTitle', { number }),
      message: t('invoiceEditor.sequence.takenMessage', { number: nextNumber }),
      confirmLabel: t('invoiceEditor.sequence.useNext', { number: nextNumber }),
    });
  }

  return { checkSequence, confirmNextNumber };
}
