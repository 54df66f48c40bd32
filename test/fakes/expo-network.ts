import { afterThisTest } from '../cleanup';
import { standIns } from '../stand-ins';

export const NetworkStateType = { NONE: 'NONE', CELLULAR: 'CELLULAR', WIFI: 'WIFI' } as const;

const listeners = new Set<(state: object) => void>();
let type: keyof typeof NetworkStateType = 'WIFI';

const state = () => ({ type, isConnected: type !== 'NONE', isInternetReachable: type !== 'NONE' });

export async function getNetworkStateAsync() {
  return state();
}

export function addNetworkStateListener(listener: (state: object) => void) {
  const remove = () => listeners.delete(listener);
  listeners.add(listener);
  afterThisTest(remove);
  return { remove };
}

/** Changes the phone's network. With none, every request fails. */
export function setNetwork(next: typeof type) {
  type = next;
  standIns.offline = next === 'NONE';
  afterThisTest(() => (type = 'WIFI'));
  for (const listener of listeners) listener(state());
}
