import { useMemo, useSyncExternalStore } from 'react';
import type { Setting } from '@/db/settings';
import type { Operation, QueryState } from '@/db/user-store';
import type { Observable } from '@/domain/emitter';
import { attempt } from '@/ui/Toast';
import { useSession } from './session';

/**
 * The one way that screens read the library. It reads again after each commit to a table that the
 * query used. `query` is a module-level function, and `args` are plain JSON values.
 */
export function useQuery<Args extends unknown[], Result>(
  query: Operation<Args, Result>,
  ...args: Args
): QueryState<Result> {
  const { store } = useSession();
  const key = JSON.stringify(args);
  const live = useMemo(() => store.live(query, ...(JSON.parse(key) as Args)), [store, query, key]);
  return useSyncExternalStore(live.subscribe, live.get);
}

export function useSetting<Value>(setting: Setting<Value>): [Value, (value: Value) => void] {
  const { settings } = useSession();
  const value = useSyncExternalStore(settings.subscribe, () => settings.get(setting));
  return [value, (next) => attempt(() => settings.set(setting, next))];
}

export function useObservable<Value>({
  subscribe,
  get,
}: Pick<Observable<Value>, 'subscribe' | 'get'>): Value {
  return useSyncExternalStore(subscribe, get);
}
