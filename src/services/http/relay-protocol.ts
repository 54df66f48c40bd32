export const RELAY_PATH = '/relay/';

/** Leads to the page that holds YouTube's player, which is on a port of its own. */
export const EMBED_PATH = '/embed';

/** Marks a reply that the relay made itself because the host could not be reached. */
export const RELAY_UNREACHABLE_HEADER = 'x-relay-unreachable';

/** A page cannot set `User-Agent`, so it names the one to send here. */
export const RELAY_USER_AGENT_HEADER = 'x-relay-user-agent';

/** The path stays at the end, since browsers tell HLS by its `.m3u8`. */
export function relayAddress(url: string): string {
  return url.replace(/^https:\/\//, RELAY_PATH);
}

/** The real URL of an address in an HLS manifest, which on the web the relay has rewritten. */
export function manifestEntryUrl(uri: string, manifestUrl: string): string {
  return uri.startsWith(RELAY_PATH)
    ? uri.replace(RELAY_PATH, 'https://')
    : new URL(uri, manifestUrl).href;
}
