import { create } from 'zustand';

import type { InvoiceDraft } from '@/types/invoice';

export interface PreviewRequest {
  /** The id that the invoice gets when it is sent. */
  invoiceId: string;
  conceptId: string | null;
  draft: InvoiceDraft;
  /** Whether the editor is a detail pane rather than a route beneath the preview. */
  isEditorInPane: boolean;
}

/** Passes an unsaved draft from the editor to the preview route. */
export const usePreviewStore = create<{ request: PreviewRequest | null }>(() => ({
  request: null,
}));
