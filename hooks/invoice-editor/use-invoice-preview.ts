import { useCallback, useEffect, useMemo, useState } from 'react';

import { useDependencies } from '@/context/DependenciesProvider';
import { type ContentChange, findContentChanges } from '@/domain/invoice/content-changes';
import type { InvoiceProblem } from '@/domain/invoice/problems';
import { useQuery } from '@/hooks/use-query';
import { findSentInvoice } from '@/services/invoice-editor/concepts';
import { prepareInvoice } from '@/services/invoices/prepare-invoice';
import { type PreviewRequest, usePreviewStore } from '@/store/preview-store';
import { renderInvoiceHtml } from '@/templates/invoice-html';
import type { InvoiceContent } from '@/types/invoice';

import { useFollowVatStatus } from './use-follow-vat-status';

export interface InvoicePreview extends PreviewRequest {
  content: InvoiceContent;
  /** Empty for an invoice without lines, which cannot be rendered. */
  html: string;
  problems: InvoiceProblem[];
  /** What differs from the content that the user last reviewed. */
  changes: ContentChange[];
  isSentElsewhere: boolean;
  /** Pass `null` before a change that the user makes on purpose. */
  setReviewedContent: (content: InvoiceContent | null) => void;
  resetSequence: () => void;
}

/** Follows every commit until the invoice is sent. Returns `undefined` if no editor opened it. */
export function useInvoicePreview(): InvoicePreview | undefined {
  const { clock } = useDependencies();
  const [request, setRequest] = useState(() => usePreviewStore.getState().request);
  // Cleared, so that a later link cannot reopen a draft that the user discarded.
  useEffect(() => usePreviewStore.setState({ request: null }), []);
  useFollowVatStatus(request?.draft ?? null, (draft) =>
    setRequest(request && { ...request, draft }),
  );

  const sentInvoice = useQuery(
    useCallback(
      (database) => request && findSentInvoice(database, request.invoiceId, request.conceptId),
      [request],
    ),
  );
  const prepared = useQuery(
    useCallback(
      (database) => request && prepareInvoice(database, request.draft, clock.getNow()),
      [request, clock],
    ),
  );
  const [reviewedContent, setReviewedContent] = useState(prepared?.content ?? null);

  const html = useMemo(() => {
    if (sentInvoice) return sentInvoice.html;
    return prepared?.content.lines.length ? renderInvoiceHtml(prepared.content) : '';
  }, [sentInvoice, prepared]);

  if (!request || !prepared) return undefined;

  return {
    ...request,
    content: sentInvoice ?? prepared.content,
    html,
    problems: sentInvoice ? [] : prepared.problems,
    changes:
      sentInvoice || !reviewedContent ? [] : findContentChanges(reviewedContent, prepared.content),
    isSentElsewhere: !!sentInvoice && sentInvoice.id !== request.invoiceId,
    setReviewedContent,
    resetSequence: () => setRequest({ ...request, draft: { ...request.draft, sequence: null } }),
  };
}
