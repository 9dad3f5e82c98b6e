import { useEffect } from 'react';
import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';

/**
 * For an editor that an invoice opened at `focusField`: focuses that field, and marks each of
 * `missingFields` until it has text. The marks do not prevent saving.
 */
export function useMissingFieldErrors<Values extends FieldValues, Output>(
  { setError, clearErrors, setFocus }: UseFormReturn<Values, unknown, Output>,
  focusField: FieldPath<Values> | undefined,
  missingFields: FieldPath<Values>[],
): void {
  // A string, so that the effect depends on the list's content and not on its identity.
  const markedNames = focusField ? missingFields.join() : '';

  useEffect(() => {
    if (markedNames === '') return;
    const names = markedNames.split(',') as FieldPath<Values>[];
    names.forEach((name) => setError(name, { message: 'profile.missing.fieldError' }));
    return () => clearErrors(names);
  }, [markedNames, setError, clearErrors]);

  useEffect(() => {
    if (focusField) setFocus(focusField);
  }, [focusField, setFocus]);
}
