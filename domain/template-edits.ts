import type { Template } from '@/types/records';

/** A template as the client editor holds it until the client is saved. */
export type TemplateEdit = Omit<Template, 'clientId' | 'updatedAt'>;

/** A template that the editor shows. A new one has no price until the user types it. */
export type TemplateItem = Omit<TemplateEdit, 'priceCents'> & { priceCents?: number };

/** Returns the templates that remain after `edits`: the stored ones first, then the added ones. */
export function applyTemplateEdits(
  templates: TemplateItem[],
  edits: TemplateEdit[],
): TemplateItem[] {
  const templatesById = new Map([...templates, ...edits].map((item) => [item.id, item]));
  return [...templatesById.values()].filter((template) => !template.deleted);
}

/** Falls back to the first template when `preferredId` is not among `templates`. */
export function findDefaultTemplate<T extends Pick<Template, 'id'>>(
  templates: T[],
  preferredId: string | null,
): T | undefined {
  return templates.find((template) => template.id === preferredId) ?? templates[0];
}
