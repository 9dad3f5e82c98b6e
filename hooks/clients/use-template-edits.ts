import { useState } from 'react';

import {
  applyTemplateEdits,
  findDefaultTemplate,
  type TemplateEdit,
  type TemplateItem,
} from '@/domain/template-edits';

export interface TemplateEditState {
  /** The templates as they will be after saving. */
  templates: TemplateItem[];
  edits: TemplateEdit[];
  defaultTemplateId: string | null;
  isDirty: boolean;
  editTemplate: (edit: TemplateEdit) => void;
  setDefaultTemplateId: (id: string) => void;
}

/** Holds unsaved changes on top of `baseTemplates`, which sync may change meanwhile. */
export function useTemplateEdits(
  baseTemplates: TemplateItem[],
  baseDefaultId: string | null,
): TemplateEditState {
  const [editsById, setEditsById] = useState<Record<string, TemplateEdit>>({});
  const [chosenDefaultId, setChosenDefaultId] = useState<string | null>(null);
  const edits = Object.values(editsById);
  const templates = applyTemplateEdits(baseTemplates, edits);

  return {
    templates,
    edits,
    defaultTemplateId: findDefaultTemplate(templates, chosenDefaultId ?? baseDefaultId)?.id ?? null,
    isDirty: edits.length > 0 || chosenDefaultId !== null,
    editTemplate: (edit) => setEditsById((previous) => ({ ...previous, [edit.id]: edit })),
    setDefaultTemplateId: setChosenDefaultId,
  };
}
