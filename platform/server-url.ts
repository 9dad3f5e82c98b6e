const HTTPS_URL_PATTERN = /^https:\/\/[^\s/?#@]+(\/[^\s?#]*)?$/;

/** Returns `url` without a trailing slash. Throws unless it is an HTTPS address. */
export function parseServerUrl(url: string | undefined): string {
  const trimmedUrl = url?.trim() ?? '';
  if (!HTTPS_URL_PATTERN.test(trimmedUrl)) {
    throw new Error(`EXPO_PUBLIC_SERVER_URL must be an https:// address, but is "${trimmedUrl}".`);
  }
  return trimmedUrl.replace(/\/+$/, '');
}
