export function youtubeBrowseHandlers() {
  return [];
}
