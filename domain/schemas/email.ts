import { z } from 'zod';

import { MAX_SHORT_TEXT_LENGTH } from '@/domain/limits';

import { createField, type Refuse } from './fields';

/** A mail app copies an address as `Name <address>`, and a web page as `mailto:address`. */
const PASTED_WRAPPER_PATTERN = /^mailto:|^[^<>@]*<|>$/g;

const addressSchema = z.email();

function parseEmail(text: string, refuse: Refuse): string {
  const email = text.toLowerCase().replace(PASTED_WRAPPER_PATTERN, '');
  if (email.length > MAX_SHORT_TEXT_LENGTH) return refuse('validation.textTooLong');
  return addressSchema.safeParse(email).success ? email : refuse('validation.emailInvalid');
}

const emailField = createField((text, refuse) =>
  text === '' ? refuse('validation.emailRequired') : parseEmail(text, refuse),
);

export const optionalEmailField = createField((text, refuse) =>
  text === '' ? '' : parseEmail(text, refuse),
);

export const emailFormSchema = z.object({ email: emailField });

export type EmailFormValues = z.input<typeof emailFormSchema>;
