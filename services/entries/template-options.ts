import { getClient } from '@/db/clients';
import { listTemplates } from '@/db/templates';
import { getRate } from '@/domain/entries/entry-rate';
import type { Database } from '@/types/database';
import type { ListedEntry, TemplateOption } from '@/types/entry';

/**
 * The client's templates, the default first. The template of `entry` is offered at the rate that
 * the entry stores, and also when it has been deleted.
 */
export function listTemplateOptions(
  database: Database,
  clientId: string | null,
  entry?: ListedEntry,
): TemplateOption[] {
  if (!clientId) return [];

  const defaultId = getClient(database, clientId)?.defaultTemplateId;
  const templates = listTemplates(database, clientId).sort(
    (left, right) => Number(right.id === defaultId) - Number(left.id === defaultId),
  );
  if (entry?.clientId !== clientId || !entry.templateId) return templates;

  const ownOption = { id: entry.templateId, clientId, name: entry.templateName, ...getRate(entry) };
  return templates.some((template) => template.id === ownOption.id)
    ? templates.map((template) => (template.id === ownOption.id ? ownOption : template))
    : [ownOption, ...templates];
}

/** The template of `entry`, or else the first option. `needsHours` prefers an hourly one. */
export function getDefaultOption(
  database: Database,
  clientId: string | null,
  { entry, needsHours }: { entry?: ListedEntry; needsHours: boolean },
): TemplateOption | undefined {
  const options = listTemplateOptions(database, clientId, entry);
  return (
    options.find((option) => option.id === entry?.templateId) ??
    options.find((option) => needsHours && option.unit === 'hour') ??
    options[0]
  );
}
