/** Joins the parts of a row's detail line, leaving out those that are absent. */
export function joinDetails(...parts: (string | false | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
