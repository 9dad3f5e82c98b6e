import { useCallback, useState } from 'react';

import { useDependencies } from '@/context/DependenciesProvider';
import { getToday } from '@/domain/dates';
import { useQuery } from '@/hooks/use-query';
import { findSentInvoice } from '@/services/invoice-editor/concepts';
import { createSuggestedDraft, getConceptDraft } from '@/services/invoice-editor/initial-draft';
import type { Invoice, InvoiceDraft } from '@/types/invoice';

interface EditorTarget {
  /** The id that the invoice gets when it is sent. */
  invoiceId: string;
  /** `undefined` while the concept, or any client to invoice, is missing. */
  initialDraft: InvoiceDraft | undefined;
  sentInvoice: Invoice | undefined;
}

/** The first draft that is found stays, so that no later commit closes the editor. */
export function useEditorTarget(conceptId: string | null, clientId?: string): EditorTarget {
  const { clock, createId } = useDependencies();
  const [invoiceId] = useState(createId);
  const [firstDraft, setFirstDraft] = useState<InvoiceDraft>();

  const initialDraft = useQuery(
    useCallback(
      (database) => {
        if (firstDraft) return firstDraft;
        return conceptId === null
          ? createSuggestedDraft(database, getToday(clock.getNow()), clientId)
          : getConceptDraft(database, conceptId);
      },
      [firstDraft, conceptId, clientId, clock],
    ),
  );
  if (initialDraft !== firstDraft) setFirstDraft(initialDraft);

  const sentInvoice = useQuery(
    useCallback(
      (database) => findSentInvoice(database, invoiceId, conceptId),
      [invoiceId, conceptId],
    ),
  );

  return { invoiceId, initialDraft, sentInvoice };
}
