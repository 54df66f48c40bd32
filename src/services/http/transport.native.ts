import { fetch } from 'expo/fetch';
import type { Transport } from './http';

export const transport: Transport = {
  // Expo's fetch uses no timers, so it works with the screen off.
  fetch: (url, request) => fetch(url, { ...request, credentials: 'omit' }),
  address: (url) => url,
};
