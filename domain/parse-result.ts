/** A parsed value, or the cause of the refusal. */
export type ParseResult<Cause extends string> =
  { isValid: true; value: number } | { isValid: false; cause: Cause };
