/** Returns the `code` of an error from an Expo module, or `''` if it has none. */
export function getNativeErrorCode(error: unknown): string {
  return error instanceof Error && 'code' in error ? String(error.code) : '';
}
