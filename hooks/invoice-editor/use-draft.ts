import { useCallback, useMemo, useState } from 'react';

import { useDependencies } from '@/context/DependenciesProvider';
import { changeClient, isSameDraft } from '@/domain/invoice/draft-edits';
import type { EntrySelection } from '@/domain/invoice/entry-selection';
import { useQuery } from '@/hooks/use-query';
import { listSelectableEntries } from '@/services/invoice-editor/concepts';
import { getConceptDraft } from '@/services/invoice-editor/initial-draft';
import { type DraftReview, reviewDraft } from '@/services/invoice-editor/review-draft';
import type { BillableEntry } from '@/types/entry';
import type { ConceptEntry, InvoiceDraft } from '@/types/invoice';
import type { Client } from '@/types/records';

import { useFollowVatStatus } from './use-follow-vat-status';

export type { DraftReview };
export type EditDraft = (edit: (draft: InvoiceDraft) => InvoiceDraft) => void;
export type EditSelection = (edit: (selection: EntrySelection) => EntrySelection) => void;

export interface DraftEditor {
  draft: InvoiceDraft;
  /** `undefined` once the client is no longer on this device. */
  review: DraftReview | undefined;
  selectableEntries: BillableEntry[];
  isDirty: boolean;
  editDraft: EditDraft;
  editSelection: EditSelection;
  selectClient: (client: Client) => void;
}

interface Edits {
  /** `null` until the first edit. Until then, a concept follows changes from other devices. */
  draft: InvoiceDraft | null;
  deselected: ConceptEntry[];
}

export function useDraft(initialDraft: InvoiceDraft, conceptId: string | null): DraftEditor {
  const { database, clock } = useDependencies();
  const [untouchedDraft, setUntouchedDraft] = useState(initialDraft);
  const [edits, setEdits] = useState<Edits>({ draft: null, deselected: [] });

  const storedDraft = useQuery(
    useCallback(
      (connection) => (conceptId === null ? undefined : getConceptDraft(connection, conceptId)),
      [conceptId],
    ),
  );
  const baseDraft = storedDraft ?? untouchedDraft;
  const draft = edits.draft ?? baseDraft;
  const { clientId } = draft;
  const isDirty = useMemo(() => !isSameDraft(draft, baseDraft), [draft, baseDraft]);

  const selectableEntries = useQuery(
    useCallback(
      (connection) => listSelectableEntries(connection, clientId, conceptId),
      [clientId, conceptId],
    ),
  );
  const review = useQuery(
    useCallback(
      (connection) => reviewDraft(connection, draft, selectableEntries, clock.getNow()),
      [draft, selectableEntries, clock],
    ),
  );

  useFollowVatStatus(edits.draft, (ratedDraft) => setEdits({ ...edits, draft: ratedDraft }));

  const editDraft = useCallback<EditDraft>(
    (edit) => setEdits((current) => ({ ...current, draft: edit(current.draft ?? baseDraft) })),
    [baseDraft],
  );

  const editSelection = useCallback<EditSelection>(
    (edit) =>
      setEdits((current) => {
        const currentDraft = current.draft ?? baseDraft;
        const { selected, deselected } = edit({
          selected: currentDraft.entries,
          deselected: current.deselected,
        });
        return { draft: { ...currentDraft, entries: selected }, deselected };
      }),
    [baseDraft],
  );

  function selectClient(client: Client): void {
    if (!review) return;
    const entryIds = listSelectableEntries(database, client.id, conceptId).map(({ id }) => id);
    const nextDraft = changeClient(draft, review.client, client, entryIds);
    setEdits({ draft: nextDraft, deselected: [] });
    // Changing the client of an unedited draft does not make it dirty.
    if (!isDirty) setUntouchedDraft(nextDraft);
  }

  return { draft, review, selectableEntries, isDirty, editDraft, editSelection, selectClient };
}
