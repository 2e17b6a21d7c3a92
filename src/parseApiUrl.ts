/** Validates the production API address and removes trailing slashes. */
export function parseApiUrl(value: string | undefined): string {
  const apiUrl = value?.trim() ?? '';
  if (!/^https:\/\/[^/\s]+/i.test(apiUrl)) {
    throw new Error(`EXPO_PUBLIC_API_URL must be an https:// address, but is "${apiUrl}"`);
  }
  return apiUrl.replace(/\/+$/, '');
}
