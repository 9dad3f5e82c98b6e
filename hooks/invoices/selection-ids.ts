/** The Facturen pane shows a sent invoice by its id, and the editor by these ids. */
export const NEW_INVOICE_SELECTION_ID = 'new';
const CONCEPT_PREFIX = 'concept:';

export function getConceptSelectionId(conceptId: string): string {
  return `${CONCEPT_PREFIX}${conceptId}`;
}

export function parseConceptId(selectionId: string): string | null {
  return selectionId.startsWith(CONCEPT_PREFIX) ? selectionId.slice(CONCEPT_PREFIX.length) : null;
}
