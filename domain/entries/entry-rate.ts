import type { Template } from '@/types/records';

/** What an entry copies from its template. */
export type EntryRate = Pick<Template, 'unit' | 'priceCents' | 'vatRate'>;

export function getRate({ unit, priceCents, vatRate }: EntryRate): EntryRate {
  return { unit, priceCents, vatRate };
}

/** The client's default template, or else its first. `needsHours` prefers one that has a range. */
export function chooseTemplate(
  templates: Template[],
  defaultTemplateId: string | null,
  needsHours: boolean,
): Template | undefined {
  const hourlyTemplates = templates.filter((template) => template.unit === 'hour');
  const candidates = needsHours && hourlyTemplates.length > 0 ? hourlyTemplates : templates;
  return candidates.find((template) => template.id === defaultTemplateId) ?? candidates[0];
}
