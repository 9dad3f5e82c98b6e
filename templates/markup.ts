import { sanitizeText } from '@/domain/text';

/** HTML or XML that is safe to embed as it is. Build it with the `markup` tag. */
export class Markup {
  constructor(readonly source: string) {}
}

/** `false` and `null` render nothing, so that `condition && markup` works. */
type MarkupValue = Markup | string | number | false | null | MarkupValue[];

const ENTITIES: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  "'": '&#39;',
};

function escapeText(text: string): string {
  return sanitizeText(text).replace(/[&<>"']/g, (character) => ENTITIES[character]!);
}

function serializeValue(value: MarkupValue): string {
  if (value instanceof Markup) return value.source;
  if (Array.isArray(value)) return value.map(serializeValue).join('');
  if (value === false || value === null) return '';
  return escapeText(String(value));
}

/** Removes line breaks with their indentation, because every invoice stores its HTML. */
export function removeIndentation(source: string): string {
  return source.replace(/\n\s*/g, '');
}

/** Template tag for HTML and XML. It escapes every interpolated value that is not `Markup`. */
export function markup(literals: TemplateStringsArray, ...values: MarkupValue[]): Markup {
  const parts = literals.map(
    (literal, index) => removeIndentation(literal) + serializeValue(values[index] ?? null),
  );
  return new Markup(parts.join(''));
}
