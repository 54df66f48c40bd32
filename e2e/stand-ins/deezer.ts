export function deezerHandlers() {
  return [];
}
