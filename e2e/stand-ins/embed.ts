export function embedHandlers() {
  return [];
}
