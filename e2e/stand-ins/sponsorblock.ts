export function sponsorblockHandlers() {
  return [];
}
