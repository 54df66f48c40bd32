export function dataApiHandlers() {
  return [];
}
