import { isValidIBAN } from 'ibantools';

/** What follows the two-letter prefix, per EU member state. */
const VAT_NUMBER_PATTERNS: Record<string, RegExp> = {
  AT: /^U\d{8}$/,
  BE: /^[01]\d{9}$/,
  BG: /^\d{9,10}$/,
  CY: /^\d{8}[A-Z]$/,
  CZ: /^\d{8,10}$/,
  DE: /^\d{9}$/,
  DK: /^\d{8}$/,
  EE: /^\d{9}$/,
  EL: /^\d{9}$/,
  ES: /^[A-Z\d]\d{7}[A-Z\d]$/,
  FI: /^\d{8}$/,
  FR: /^[A-Z\d]{2}\d{9}$/,
  HR: /^\d{11}$/,
  HU: /^\d{8}$/,
  IE: /^(\d{7}[A-Z]{1,2}|\d[A-Z+*]\d{5}[A-Z])$/,
  IT: /^\d{11}$/,
  LT: /^(\d{9}|\d{12})$/,
  LU: /^\d{8}$/,
  LV: /^\d{11}$/,
  MT: /^\d{8}$/,
  NL: /^(?!0{9})\d{9}B\d{2}$/,
  PL: /^\d{10}$/,
  PT: /^\d{9}$/,
  RO: /^\d{2,10}$/,
  SE: /^\d{10}01$/,
  SI: /^\d{8}$/,
  SK: /^\d{10}$/,
};

/** Upper-cases `text` and drops spaces, dots, dashes and the invisible marks of pasted text. */
export function compactIdentifier(text: string): string {
  return text.toUpperCase().replace(/[\s.\-\u00AD\u200B-\u2015\u202A-\u202E\u2060-\u2069]/g, '');
}

export function parseIban(text: string): string | null {
  const iban = compactIdentifier(text).replace(/^IBAN:?/, '');
  return isValidIBAN(iban) ? iban : null;
}

/** `NL91 ABNA 0417 1643 00` */
export function formatIban(iban: string): string {
  return iban.replace(/(.{4})(?=.)/g, '$1 ');
}

/** The check of a legal entity's VAT ID: the ninth digit is a weighted sum modulo 11. */
function passesElevenTest(vatId: string): boolean {
  const digits = Array.from(vatId.slice(2, 11), Number);
  const sum = digits.slice(0, 8).reduce((total, digit, index) => total + digit * (9 - index), 0);
  return sum % 11 === digits[8];
}

/** The check of a sole trader's VAT ID since 2020: ISO 7064, where A is 10 and Z is 35. */
function passesMod97(vatId: string): boolean {
  const digits = vatId.replace(/[A-Z]/g, (letter) => String(parseInt(letter, 36)));
  return Array.from(digits, Number).reduce((rest, digit) => (rest * 10 + digit) % 97, 0) === 1;
}

/** The prefix of a VAT ID is its ISO country code, except in Greece. */
export function getVatIdPrefix(country: string): string {
  return country === 'GR' ? 'EL' : country;
}

/** Whether the compact `vatId` has the format of an EU member state, whatever its check digits. */
export function hasVatIdFormat(vatId: string): boolean {
  return VAT_NUMBER_PATTERNS[vatId.slice(0, 2)]?.test(vatId.slice(2)) ?? false;
}

/** Parses an EU VAT ID. Only a Dutch one has its check digits verified. */
export function parseVatId(text: string): string | null {
  const vatId = compactIdentifier(text);
  if (!hasVatIdFormat(vatId)) return null;
  if (!vatId.startsWith('NL')) return vatId;
  return passesElevenTest(vatId) || passesMod97(vatId) ? vatId : null;
}

export function parseKvk(text: string): string | null {
  const kvk = compactIdentifier(text);
  return /^\d{8}$/.test(kvk) ? kvk : null;
}

/** Parses a Dutch postcode into `3511 AB`. */
export function parsePostcode(text: string): string | null {
  const postcode = compactIdentifier(text);
  return /^[1-9]\d{3}[A-Z]{2}$/.test(postcode)
    ? `${postcode.slice(0, 4)} ${postcode.slice(4)}`
    : null;
}
