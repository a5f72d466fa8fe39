/** `Calving shed · 7 bulls`. Omits the empty and falsy elements of `details`. */
export function joinDetails(details: (string | false | null | undefined)[]): string {
  return details.filter(Boolean).join(' · ');
}
