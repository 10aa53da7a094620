const SECURE = /^(https:\/\/|http:\/\/(localhost|127\.0\.0\.1)(:\d+)?(\/|$))/i;

/** Release builds send passwords and plans over plain HTTP to localhost only. */
export function requireSecureUrl(url: string): string {
  if (SECURE.test(url)) return url;
  throw new Error(`EXPO_PUBLIC_API_URL must start with https:// in a release build, but is ${url}`);
}
