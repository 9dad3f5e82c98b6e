import type { ParseKeys } from 'i18next';

import { i18n, t } from '@/locales/i18n';

/** The schemas report `validation.` keys. A message set with `setError` is Dutch already. */
export function translateFieldError(error: { message?: string } | undefined): string | undefined {
  if (!error) return undefined;
  const { message } = error;
  if (!message) return t('common.invalidValue');
  return i18n.exists(message) ? t(message as Extract<ParseKeys, `validation.${string}`>) : message;
}
