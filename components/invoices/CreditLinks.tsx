import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import type { InvoiceDetails } from '@/hooks/invoices/use-invoice-details';
import { useReplaceScreen } from '@/hooks/use-replace-screen';
import { getInvoiceTitle } from '@/templates/invoice/title';

interface CreditLinksProps {
  details: InvoiceDetails;
}

/** Leads from an invoice to its credit notes, and from a credit note to its invoice. */
export function CreditLinks({ details: { invoice, creditNotes } }: CreditLinksProps): ReactNode {
  const { t } = useTranslation();
  const replaceScreen = useReplaceScreen();
  const { creditOfId, creditOfNumber } = invoice;
  const documents =
    creditOfId && creditOfNumber
      ? [{ id: creditOfId, number: creditOfNumber, creditOfNumber: null }]
      : creditNotes;
  if (documents.length === 0) return null;

  return (
    <RowGroup>
      {documents.map((document) => (
        <ListRow
          key={document.id}
          leading={<IconTile icon="swap-horizontal" variant="neutral" />}
          title={getInvoiceTitle(document)}
          subtitle={t(`invoices.detail.${creditOfId ? 'creditedInvoiceLink' : 'creditNoteLink'}`)}
          hasChevron
          onPress={() => replaceScreen(document.id, `/invoice/${document.id}`)}
        />
      ))}
    </RowGroup>
  );
}
