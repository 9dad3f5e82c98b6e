import { calculateLogoHash } from '@/domain/logo-hash';
import type { Client, Logo, Profile } from '@/types/records';

const PIXEL_PNG_BASE64 =
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==';

export const SAMPLE_LOGO: Logo = {
  hash: calculateLogoHash(PIXEL_PNG_BASE64),
  mimeType: 'image/png',
  base64: PIXEL_PNG_BASE64,
};

export const PROFILE_FIELDS = {
  tradeName: 'Van Dalen Advies',
  street: 'Voorbeeldstraat 12',
  postcode: '3511 AB',
  city: 'Utrecht',
  kvk: '12345678',
  vatId: 'NL000099998B57',
  iban: 'NL91ABNA0417164300',
} satisfies Partial<Profile>;

export const DUTCH_CLIENT_FIELDS: Omit<Client, 'id' | 'updatedAt' | 'defaultTemplateId'> = {
  deleted: false,
  name: 'Studio Noorderlicht',
  contact: '',
  email: 'facturen@noorderlicht.example',
  street: 'Proefkade 8',
  postcode: '9711 CD',
  city: 'Groningen',
  country: 'NL',
  kvk: '87654321',
  vatId: '',
  paymentTermDays: 14,
  defaultReference: '',
  lineGrouping: 'perEntry',
  isVatExempt: false,
  archived: false,
};

export const MANUAL_LINE_FIELDS = {
  title: 'Workshop',
  quantityHundredths: 100,
  unit: 'piece',
  priceCents: 10_000,
  vatRate: 21,
} as const;

export const BELGIAN_CLIENT: Partial<Client> = {
  name: 'Atelier Schelde',
  email: 'boekhouding@schelde.example',
  street: 'Voorbeeldkaai 3',
  postcode: '2000',
  city: 'Antwerpen',
  country: 'BE',
  kvk: '',
  vatId: 'BE0123456749',
};

export const AMERICAN_CLIENT: Partial<Client> = {
  name: 'Harbor Light Inc.',
  email: 'payables@harborlight.example',
  street: '100 Sample Avenue',
  postcode: 'MA 02110',
  city: 'Boston',
  country: 'US',
  kvk: '',
  vatId: '12-3456789',
};
