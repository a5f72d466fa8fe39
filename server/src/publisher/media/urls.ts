/** Only HTTPS, because iOS and Android refuse to load media over plain HTTP. */
export function isHttpsUrl(text: string): boolean {
  return /^https:\/\//i.test(text) && URL.canParse(text);
}
