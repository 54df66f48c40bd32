import type { Transport } from './http';
import { RELAY_UNREACHABLE_HEADER, RELAY_USER_AGENT_HEADER, relayAddress } from './relay-protocol';

export const transport: Transport = {
  async fetch(url, request) {
    const headers = new Headers(request.headers);
    headers.set(RELAY_USER_AGENT_HEADER, headers.get('user-agent') ?? navigator.userAgent);
    // The browser's cache would keep searches on disk.
    const response = await fetch(relayAddress(url), {
      ...request,
      headers,
      credentials: 'omit',
      cache: 'no-store',
    });
    if (response.headers.has(RELAY_UNREACHABLE_HEADER)) throw new TypeError('Host unreachable');
    return response;
  },
  address: relayAddress,
};
