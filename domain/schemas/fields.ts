/** Building blocks of the form schemas. An issue's message is an i18n key. */
import { z } from 'zod';

import { getYear } from '@/domain/dates';
import { MAX_DESCRIPTION_LENGTH, MAX_SHORT_TEXT_LENGTH } from '@/domain/limits';
import { sanitizeLine, sanitizeText } from '@/domain/text';
import type { validation } from '@/locales/nl/validation';

export type ValidationKey = `validation.${keyof typeof validation}`;

/** Turns the text of an input into a record's field. */
export type Field<Output> = z.ZodType<Output, string>;

/** Reports `key` as the field's error. Return its result. */
export type Refuse = (key: ValidationKey) => never;

const MIN_YEAR = 2000;
const MAX_YEAR = 2099;

/** Reports an error from inside a transform. Return its result. */
export function addIssue(context: z.RefinementCtx, key: ValidationKey, fieldName?: string): never {
  context.addIssue({ code: 'custom', message: key, path: fieldName ? [fieldName] : [] });
  return z.NEVER;
}

/** `parse` receives the input as one sanitized line. */
export function createField<Output>(
  parse: (text: string, refuse: Refuse) => Output,
): Field<Output> {
  return z
    .string()
    .transform((text, context) => parse(sanitizeLine(text), (key) => addIssue(context, key)));
}

/**
 * For a form in which one field's rules depend on another field. Unlike a refinement of the whole
 * object, it reports the errors of all fields at once.
 */
export function createDependentSchema<Values, Output>(
  getSchema: (values: Values) => z.ZodType<Output>,
): z.ZodType<Output, Values> {
  return z.custom<Values>().transform((values, context) => {
    const result = getSchema(values).safeParse(values);
    if (result.success) return result.data;

    for (const { message, path } of result.error.issues) {
      context.addIssue({ code: 'custom', message, path });
    }
    return z.NEVER;
  });
}

/** One line, which may be empty. */
export const shortTextField = createField((text, refuse) =>
  text.length > MAX_SHORT_TEXT_LENGTH ? refuse('validation.textTooLong') : text,
);

export const nameField = shortTextField.refine(
  (name) => name !== '',
  'validation.nameRequired' satisfies ValidationKey,
);

/** Several lines, which may be empty. */
export const descriptionField: Field<string> = z
  .string()
  .transform(sanitizeText)
  .refine(
    (text) => text.length <= MAX_DESCRIPTION_LENGTH,
    'validation.descriptionTooLong' satisfies ValidationKey,
  );

const isoDateSchema = z.iso.date();

export const dateField = createField((date, refuse) => {
  const isInRange = getYear(date) >= MIN_YEAR && getYear(date) <= MAX_YEAR;
  return isInRange && isoDateSchema.safeParse(date).success
    ? date
    : refuse('validation.dateInvalid');
});
