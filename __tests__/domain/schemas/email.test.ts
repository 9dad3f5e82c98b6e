import { emailFormSchema } from '@/domain/schemas/email';

import { getErrors } from './get-errors';

test.each([' Sanne@Example.com ', 'mailto:sanne@example.com', 'Sanne de Wit <sanne@example.com>'])(
  'normalizes %j',
  (email) => {
    expect(emailFormSchema.parse({ email })).toEqual({ email: 'sanne@example.com' });
  },
);

test.each([
  ['', 'emailRequired'],
  ['sanne@example', 'emailInvalid'],
  ['a@example.com, b@example.com', 'emailInvalid'],
  ['a@example.com, B <b@example.com>', 'emailInvalid'],
  ['a@example.com\nBcc: b@example.com', 'emailInvalid'],
])('refuses %j as %s', (email, expected) => {
  expect(getErrors(emailFormSchema, { email })).toEqual({ email: expected });
});
