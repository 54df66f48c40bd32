import type { FirebaseApp } from 'firebase/app';
import { browserLocalPersistence, initializeAuth, type Auth } from 'firebase/auth';
import { RELAY_PATH } from '@/services/http/relay-protocol';

/** Like every other service, Firebase is reached through the relay, which limits hosts and headers. */
export function createAuth(app: FirebaseApp): Auth {
  const auth = initializeAuth(app, { persistence: browserLocalPersistence });
  const { config } = auth;
  config.apiScheme = location.protocol.replace(':', '');
  config.apiHost = location.host + RELAY_PATH + config.apiHost;
  config.tokenApiHost = location.host + RELAY_PATH + config.tokenApiHost;
  return auth;
}
