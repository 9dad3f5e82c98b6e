import { listClients } from '@/db/clients';
import { listEntriesInPeriod } from '@/db/entry-list';
import { getSetting } from '@/db/settings';
import { addDays } from '@/domain/dates';
import { getRate } from '@/domain/entries/entry-rate';
import type { TimerRange } from '@/domain/entries/timer';
import { type EntryFormValues, toEntryFormValues } from '@/domain/schemas/entry-form';
import type { Database } from '@/types/database';
import type { TemplateOption } from '@/types/entry';
import type { IsoDate, NonBillableCategory } from '@/types/records';

import { listRecentEntries } from './recent-entries';
import { getDefaultOption } from './template-options';

/** Bounds the search for a template's last entry, which has no index of its own. */
const TEMPLATE_HISTORY_DAY_COUNT = 366;

type EntryTimes = Pick<EntryFormValues, 'mode' | 'start' | 'end' | 'breakMinutes'>;

export interface NewEntryRequest {
  clientId?: string | null;
  category?: NonBillableCategory | null;
  timerRange?: TimerRange;
}

/** The first active one of: `requestedId`, the last used client, a recent one, the only one. */
function chooseClientId(database: Database, requestedId: string | null): string | null {
  const activeIds = listClients(database)
    .filter((client) => !client.archived)
    .map((client) => client.id);
  const isActive = (id: string | null): boolean => id !== null && activeIds.includes(id);

  return (
    [requestedId, getSetting(database, 'lastUsedClientId')].find(isActive) ??
    listRecentEntries(database).find((entry) => isActive(entry.clientId))?.clientId ??
    (activeIds.length === 1 ? activeIds[0] : null) ??
    null
  );
}

/** The mode, times and break of the template's last entry. */
export function getLastTimes(
  database: Database,
  template: TemplateOption,
  today: IsoDate,
): EntryTimes {
  const [lastEntry] = listEntriesInPeriod(database, {
    clientId: template.clientId,
    templateId: template.id,
    from: addDays(today, -TEMPLATE_HISTORY_DAY_COUNT),
    to: addDays(today, TEMPLATE_HISTORY_DAY_COUNT),
    limit: 1,
  });
  const { mode, start, end, breakMinutes } = toEntryFormValues(lastEntry ?? { date: today });
  return { mode, start, end, breakMinutes };
}

export function getNewEntryValues(
  database: Database,
  { clientId: requestedId = null, category = null, timerRange }: NewEntryRequest,
  today: IsoDate,
): EntryFormValues {
  const clientId = chooseClientId(database, requestedId);
  const template = getDefaultOption(database, clientId, { needsHours: !!timerRange });
  const fields = {
    clientId,
    category,
    templateId: template?.id,
    ...(template && getRate(template)),
  };
  if (timerRange) return toEntryFormValues({ ...fields, ...timerRange, mode: 'range' });

  const values = toEntryFormValues({ ...fields, date: today });
  return template && !category ? { ...values, ...getLastTimes(database, template, today) } : values;
}
