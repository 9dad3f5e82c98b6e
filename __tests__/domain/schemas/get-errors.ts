import type { z } from 'zod';

/** The error key of each invalid field, without its `validation.` prefix. */
export function getErrors(schema: z.ZodType, values: unknown) {
  const issues = schema.safeParse(values).error?.issues ?? [];
  return Object.fromEntries(
    issues.map(({ path, message }) => [path.join('.'), message.replace('validation.', '')]),
  );
}
