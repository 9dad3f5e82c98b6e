export const SIGN_IN_CODE_LENGTH = 6;

/** Six digits that stand alone, as in `123456`, `123 456` or a whole copied sentence. */
const WHOLE_CODE_PATTERN = /(?:^|\D)(\d{3})[\s-]?(\d{3})(?!\d)/;

/** Returns the code after the field's text became `text`. A pasted code replaces typed digits. */
export function applyCodeInput(previousCode: string, text: string): string {
  const insertedText = text.startsWith(previousCode) ? text.slice(previousCode.length) : text;
  const match = WHOLE_CODE_PATTERN.exec(insertedText);
  if (match) return `${match[1]}${match[2]}`;
  return text.replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH);
}
