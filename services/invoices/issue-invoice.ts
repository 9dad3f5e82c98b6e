import { saveRecords } from '@/services/save-records';
import { renderInvoiceHtml } from '@/templates/invoice-html';
import type { WriteContext } from '@/types/dependencies';
import type { Invoice, InvoiceContent } from '@/types/invoice';

/** Freezes `content` and its rendered HTML as a sent invoice or credit note. */
export function issueInvoice(
  context: WriteContext,
  content: InvoiceContent,
  ids: Pick<Invoice, 'id' | 'sourceConceptId'>,
): void {
  saveRecords(context, 'invoice', [
    {
      ...content,
      ...ids,
      sentAt: context.clock.getNow().toISOString(),
      renumberedAt: null,
      html: renderInvoiceHtml(content),
      paidOn: null,
      paidChangedAt: null,
      remindedAt: null,
      areEntriesUnlinked: false,
    },
  ]);
}
