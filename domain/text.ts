const LINE_END_PATTERN = /\r\n?|[\v\f\u0085\u2028\u2029]/g;

/** Control characters other than tab and newline, the byte order mark, and what XML forbids. */
const ILLEGAL_CHARACTER_PATTERN = /[\u0000-\u0008\u000B-\u001F\u007F-\u009F\uFEFF\uFFFE\uFFFF]/g;

/**
 * Captures a surrogate pair, or matches an unpaired surrogate. The `u` flag would be shorter, but
 * Babel compiles it into a pattern that also consumes the preceding character.
 */
const SURROGATE_PATTERN = /([\uD800-\uDBFF][\uDC00-\uDFFF])|[\uD800-\uDFFF]/g;

function dropUnpairedSurrogates(text: string): string {
  return text.replace(SURROGATE_PATTERN, '$1');
}

/** PostgreSQL stores neither NUL nor an unpaired surrogate. */
export function isStorableText(text: string): boolean {
  return !text.includes('\0') && dropUnpairedSurrogates(text) === text;
}

function removeIllegalCharacters(text: string): string {
  return dropUnpairedSurrogates(text).replace(ILLEGAL_CHARACTER_PATTERN, '');
}

/** Makes typed or pasted text storable in SQLite, PostgreSQL and XML without further change. */
export function sanitizeText(text: string): string {
  return removeIllegalCharacters(text.replace(LINE_END_PATTERN, '\n')).trim();
}

/** Like `sanitizeText`, and collapses each run of white space into one space. */
export function sanitizeLine(text: string): string {
  return sanitizeText(text).replace(/\s+/g, ' ');
}

function isLetterOrDigit(character: string): boolean {
  return character.toLowerCase() !== character.toUpperCase() || /\d/.test(character);
}

const NAME_PARTICLES = / (de|den|der|het|van|en)(?= )/gi;

/** The initials of the first two main words of `name`, or its first character without letters. */
export function getInitials(name: string): string {
  const line = sanitizeLine(name).normalize('NFC');
  const words = line.replace(NAME_PARTICLES, '').split(' ');
  const initials = words.flatMap((word) => Array.from(word).find(isLetterOrDigit) ?? []);
  const characters = initials.length > 0 ? initials.slice(0, 2) : Array.from(line).slice(0, 1);
  return characters.join('').toUpperCase();
}

/** Drops case and accents, so that `cafe` finds `Café`. */
export function normalizeForSearch(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .trim()
    .toLowerCase();
}

/** Compares by code unit, for dates, numbers and ids. Names need a collator. */
export function compareText(first: string, second: string): number {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}

export function truncateToBytes(text: string, maxByteCount: number): string {
  const encoder = new TextEncoder();
  let result = '';
  let byteCount = 0;
  for (const character of text) {
    byteCount += encoder.encode(character).length;
    if (byteCount > maxByteCount) break;
    result += character;
  }
  return result;
}
