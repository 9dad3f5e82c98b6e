import { HOME_COUNTRY } from '@/domain/countries';
import type { ClientSnapshot, ProfileSnapshot, ZeroRateReason } from '@/types/invoice';

// Both lists are in the order of their form, so that the first missing field is the topmost.
const PROFILE_FIELDS = ['tradeName', 'street', 'postcode', 'city', 'kvk', 'vatId', 'iban'] as const;
const CLIENT_FIELDS = ['name', 'street', 'postcode', 'city', 'kvk', 'vatId'] as const;

export type RequiredProfileField = (typeof PROFILE_FIELDS)[number];
export type RequiredClientField = (typeof CLIENT_FIELDS)[number];

/** Returns the empty fields that an invoice must show (art. 35a Wet OB). */
export function findMissingProfileFields(
  profile: ProfileSnapshot,
  zeroRateReason: ZeroRateReason | null,
): RequiredProfileField[] {
  const needsVatId = profile.vatStatus !== 'exempt' || zeroRateReason === 'reverseCharge';
  return PROFILE_FIELDS.filter((field) => !profile[field] && (field !== 'vatId' || needsVatId));
}

export function findMissingClientFields(
  client: ClientSnapshot,
  zeroRateReason: ZeroRateReason | null,
  { isEInvoice = false } = {},
): RequiredClientField[] {
  const isRequired: Record<RequiredClientField, boolean> = {
    name: true,
    street: true,
    // Not every country has postcodes.
    postcode: client.country === HOME_COUNTRY,
    city: true,
    kvk: isEInvoice && client.country === HOME_COUNTRY,
    vatId: zeroRateReason === 'reverseCharge',
  };
  return CLIENT_FIELDS.filter((field) => !client[field] && isRequired[field]);
}
