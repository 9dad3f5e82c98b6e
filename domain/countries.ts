import countryNames from './country-names.json';

interface Country {
  /** ISO 3166-1 alpha-2, or `XK` for Kosovo. */
  code: string;
  name: string;
}

export const HOME_COUNTRY = 'NL';

/** In Dutch alphabetical order. The names are the Unicode CLDR's. */
export const COUNTRIES: readonly Country[] = Object.entries(countryNames).map(([code, name]) => ({
  code,
  name,
}));

const NAMES_BY_CODE = new Map(Object.entries(countryNames));

const EU_COUNTRY_CODES = new Set(
  'AT BE BG CY CZ DE DK EE ES FI FR GR HR HU IE IT LT LU LV MT NL PL PT RO SE SI SK'.split(' '),
);

export function isCountryCode(code: string): boolean {
  return NAMES_BY_CODE.has(code);
}

/** The Dutch name, or `code` itself if it is unknown. */
export function getCountryName(code: string): string {
  return NAMES_BY_CODE.get(code) ?? code;
}

/** True for the Netherlands too. */
export function isEuCountry(code: string): boolean {
  return EU_COUNTRY_CODES.has(code);
}
