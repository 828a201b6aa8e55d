/** Returns `url` without a trailing slash, or throws when it would send data in cleartext. */
export function requireHttpsUrl(url) {
  if (!url?.startsWith('https://')) {
    throw new Error(
      `EXPO_PUBLIC_API_URL must start with https://, received "${url}"`,
    );
  }
  return url.replace(/\/+$/, '');
}
