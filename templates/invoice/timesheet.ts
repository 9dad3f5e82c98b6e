import { formatDate } from '@/domain/dates';
import { compareByStart, findClockChange, getEntryRange } from '@/domain/entries/entry-range';
import { endsNextDay } from '@/domain/time-range';
import { formatQuantityWithUnit } from '@/locales/format';
import { t } from '@/locales/i18n';
import type { BilledEntry, InvoiceContent, InvoiceLine } from '@/types/invoice';
import { UNITS, type Unit } from '@/types/records';

import { markup, type Markup } from '@/templates/markup';
import { getInvoiceTitle } from './title';

type TimesheetRow = BilledEntry & Pick<InvoiceLine, 'title' | 'unit'>;

/** Explains to the client why the hours differ from what the row's times suggest. */
function renderClockChangeNote(row: TimesheetRow): Markup | null {
  const range = getEntryRange(row);
  const clockChange = range && findClockChange(range);
  if (!clockChange || clockChange.clockHundredths === row.quantityHundredths) return null;

  const key = row.quantityHundredths < clockChange.clockHundredths ? 'summerTime' : 'winterTime';
  return markup`<small>${t(`documents.timesheet.${key}`)}</small>`;
}

function renderRow(row: TimesheetRow): Markup {
  const range = getEntryRange(row);
  const isOvernight = range !== null && endsNextDay(range);
  return markup`
    <tr>
      <td class="nowrap">${formatDate(row.date)}</td>
      <td class="text">${row.title}${row.description && markup`<small>${row.description}</small>`}${renderClockChangeNote(row)}</td>
      <td class="number">${row.start}</td>
      <td class="number">${row.end}${isOvernight && markup`<small>${t('documents.timesheet.nextDay')}</small>`}</td>
      <td class="number">${row.breakMinutes > 0 && t('documents.timesheet.minutes', { minutes: row.breakMinutes })}</td>
      <td class="number">${formatQuantityWithUnit(row.quantityHundredths, row.unit)}</td>
    </tr>`;
}

function renderUnitTotal(rows: TimesheetRow[], unit: Unit): Markup | null {
  const unitRows = rows.filter((row) => row.unit === unit);
  if (unitRows.length === 0) return null;
  const totalHundredths = unitRows.reduce((sum, row) => sum + row.quantityHundredths, 0);
  return markup`
    <tr class="sum">
      <td colspan="5">${t(`documents.unitTotal.${unit}`)}</td>
      <td class="number">${formatQuantityWithUnit(totalHundredths, unit)}</td>
    </tr>`;
}

/** Returns `null` unless the invoice groups its lines and at least one line has entries. */
export function renderTimesheet(content: InvoiceContent): Markup | null {
  if (content.lineGrouping !== 'grouped') return null;
  const rows = content.lines
    .flatMap(({ entries, title, unit }) => entries.map((entry) => ({ ...entry, title, unit })))
    .sort(compareByStart);
  if (rows.length === 0) return null;

  return markup`
    <table class="columns">
      <tr>
        <td>
          <h1>${t('documents.timesheet.title')}</h1>
          <p class="subtitle">${getInvoiceTitle(content)}</p>
        </td>
        <td class="right">
          <h2>${content.profileSnapshot.tradeName}</h2>
          <p>${t('documents.timesheet.for')} ${content.clientSnapshot.name}</p>
        </td>
      </tr>
    </table>
    <table class="list">
      <thead>
        <tr>
          <th>${t('documents.column.date')}</th>
          <th>${t('documents.column.description')}</th>
          <th class="right">${t('documents.column.start')}</th>
          <th class="right">${t('documents.column.end')}</th>
          <th class="right">${t('documents.column.break')}</th>
          <th class="right">${t('documents.column.quantity')}</th>
        </tr>
      </thead>
      <tbody>${rows.map(renderRow)}${UNITS.map((unit) => renderUnitTotal(rows, unit))}</tbody>
    </table>`;
}
