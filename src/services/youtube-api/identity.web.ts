/** The relay makes the request, so a key restricted to an app or a site does not work here. */
export function identityHeaders(): Record<string, string> {
  return {};
}
