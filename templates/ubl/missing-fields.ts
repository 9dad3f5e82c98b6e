import { HOME_COUNTRY } from '@/domain/countries';
import { t } from '@/locales/i18n';
import type { InvoiceContent } from '@/types/invoice';

import { getClientVatId } from './parties';
import { getTaxCategoryCode } from './tax';

export type UblField =
  | 'profileTradeName'
  | 'profileAddress'
  | 'profileKvk'
  | 'profileVatId'
  | 'profileIban'
  | 'clientName'
  | 'clientAddress'
  | 'clientKvk'
  | 'clientVatId';

export function getUblFieldLabel(field: UblField): string {
  return t(`documents.ubl.field.${field}`);
}

/** Lists the fields that SI-UBL 2.0 requires of this invoice and that its snapshots lack. */
export function findMissingUblFields(invoice: InvoiceContent): UblField[] {
  const { profileSnapshot: profile, clientSnapshot: client } = invoice;
  const categories = invoice.vatGroups.map((group) => getTaxCategoryCode(group.vatRate, invoice));
  const requiresSupplierVatId = categories.some((code) => code !== 'E' && code !== 'O');
  const isDutchClient = client.country === HOME_COUNTRY;

  const isMissing: Record<UblField, boolean> = {
    profileTradeName: !profile.tradeName,
    profileAddress: !profile.street || !profile.postcode || !profile.city,
    profileKvk: !profile.kvk,
    profileVatId: requiresSupplierVatId && !profile.vatId,
    profileIban: invoice.creditOfNumber === null && !profile.iban,
    clientName: !client.name,
    clientAddress: isDutchClient && (!client.street || !client.postcode || !client.city),
    clientKvk: isDutchClient && !client.kvk,
    clientVatId: categories.includes('AE') && !getClientVatId(client) && !client.kvk,
  };
  return (Object.keys(isMissing) as UblField[]).filter((field) => isMissing[field]);
}
