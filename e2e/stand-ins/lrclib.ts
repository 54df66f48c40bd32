export function lrclibHandlers() {
  return [];
}
