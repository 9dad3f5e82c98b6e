import { addClient, addConcept, addEntry, addInvoice } from '@/__tests__/support/factories';
import { listClients } from '@/db/clients';
import { listConcepts } from '@/db/concepts';
import { getEntryStatus } from '@/db/entries';
import { listCreditNotes } from '@/db/invoices';
import { listPushableIds } from '@/db/pending-changes';
import { createCreditNote } from '@/services/invoices/credit-invoice';
import { markReminded, setPaidOn, unlinkEntries } from '@/services/invoices/invoice-state';
import { prepareInvoice } from '@/services/invoices/prepare-invoice';
import { sendInvoice } from '@/services/invoices/send-invoice';
import { updateRecord } from '@/services/save-records';
import { listNotices } from '@/services/sync/notices';
import { renumberInvoice } from '@/services/sync/renumbering';

import { type Device, listAllRecords } from './device';
import type { Random } from '@/dev/random';

type Edit = (device: Device, random: Random) => void;

/** Builds an edit of one of the `listTargets`. It does nothing on a device that has none. */
function createEdit<T>(
  listTargets: (device: Device) => T[],
  apply: (device: Device, target: T, random: Random) => unknown,
): Edit {
  return (device, random) => {
    const target = random.drawItem(listTargets(device));
    if (target) apply(device, target, random);
  };
}

const getClients = (device: Device) =>
  listClients(device.database).sort((left, right) => left.id.localeCompare(right.id));
const getConcepts = (device: Device) => listConcepts(device.database);
const getInvoices = (device: Device) =>
  listAllRecords(device, 'invoice').filter((invoice) => !invoice.creditOfId);
const getCreditedInvoices = (device: Device) =>
  getInvoices(device).filter(({ id }) => listCreditNotes(device.database, id).length > 0);
const getEditableEntries = (device: Device) =>
  listAllRecords(device, 'entry').filter(
    ({ id }) => getEntryStatus(device.database, id) !== 'invoiced',
  );

export const getNumberConflicts = (device: Device) =>
  listNotices(device.database).flatMap((notice) =>
    notice.kind === 'numberConflict' ? notice.invoice : [],
  );

const addRandomEntry = createEdit(getClients, (device, client) => addEntry(device, client));

/** While a push is under way, these are the entries in it. */
const getQueuedEntryIds = (device: Device) => listPushableIds(device.database, 'entry', 100);

export const editQueuedEntry = createEdit(getQueuedEntryIds, (device, id, random) =>
  updateRecord(device, 'entry', id, { description: random.drawId() }),
);

export const EDITS: Edit[] = [
  addRandomEntry,
  addRandomEntry,
  addRandomEntry,
  createEdit(getEditableEntries, (device, { id }, random) =>
    updateRecord(device, 'entry', id, { quantityHundredths: 25 + random.drawInteger(1000) }),
  ),
  createEdit(getEditableEntries, (device, { id, deleted }) =>
    updateRecord(device, 'entry', id, { deleted: !deleted }),
  ),
  (device) => addClient(device),
  createEdit(getClients, (device, { id }, random) =>
    updateRecord(device, 'client', id, { name: `Klant ${random.drawInteger(1000)}` }),
  ),
  createEdit(getClients, (device, client) => addConcept(device, client)),
  createEdit(getConcepts, (device, { id }, random) =>
    updateRecord(device, 'concept', id, { note: random.drawId(), deleted: random.drawChance(20) }),
  ),
  createEdit(getConcepts, (device, draft) => {
    const prepared = prepareInvoice(device.database, draft, device.clock.getNow());
    if (!prepared) return;
    const ids = { invoiceId: device.createId(), conceptId: draft.id };
    sendInvoice(device, { ...ids, draft, previewedContent: prepared.content });
  }),
  createEdit(getClients, (device, client) => addInvoice(device, client)),
  createEdit(getInvoices, (device, { id }) => createCreditNote(device, id)),
  createEdit(getInvoices, (device, { id, paidOn }) =>
    setPaidOn(device, id, paidOn ? null : '2026-03-12'),
  ),
  createEdit(getInvoices, (device, { id }) => markReminded(device, id)),
  createEdit(getCreditedInvoices, (device, { id }) => unlinkEntries(device, id)),
  createEdit(getNumberConflicts, (device, { id }) => renumberInvoice(device, id)),
];
