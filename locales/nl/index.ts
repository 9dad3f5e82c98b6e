import { account } from './account';
import { backup } from './backup';
import { clients } from './clients';
import { common } from './common';
import { documents } from './documents';
import { entries } from './entries';
import { handover } from './handover';
import { invoiceEditor } from './invoice-editor';
import { invoices } from './invoices';
import { pro } from './pro';
import { profile } from './profile';
import { settings } from './settings';
import { sync } from './sync';
import { units } from './units';
import { validation } from './validation';
import { vatOverview } from './vat-overview';

export const nl = {
  account,
  backup,
  clients,
  common,
  documents,
  entries,
  handover,
  invoiceEditor,
  invoices,
  pro,
  profile,
  settings,
  sync,
  units,
  validation,
  vatOverview,
} as const;
