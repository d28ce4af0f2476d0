/** Validates `EXPO_PUBLIC_API_URL`. A release sends its session token only over HTTPS. */
export function parseApiUrl(apiUrl: string | undefined, isRelease: boolean): string {
  const trimmedUrl = apiUrl?.trim() ?? '';
  const allowedPattern = isRelease ? /^https:\/\/\S+$/i : /^https?:\/\/\S+$/i;
  if (!allowedPattern.test(trimmedUrl)) {
    const allowedSchemes = isRelease ? 'https://' : 'http:// or https://';
    throw new Error(
      `EXPO_PUBLIC_API_URL must be a URL that starts with ${allowedSchemes}, but is "${trimmedUrl}"`,
    );
  }
  return trimmedUrl.replace(/\/+$/, '');
}
