/** Returns the production API address without trailing slashes, or null unless it is `https://`. */
export function parseApiUrl(value: string | undefined): string | null {
  const apiUrl = value?.trim() ?? '';
  return /^https:\/\/[^/\s]+/i.test(apiUrl) ? apiUrl.replace(/\/+$/, '') : null;
}
