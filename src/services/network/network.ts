import {
  addNetworkStateListener,
  getNetworkStateAsync,
  NetworkStateType,
  type NetworkState,
} from 'expo-network';
import { Observable } from '@/domain/emitter';

export type Connection = 'none' | 'mobile' | 'unmetered';

/** What the device says of its connection. A request can still fail while it says all is well. */
export function watchConnection(): Observable<Connection> {
  const connection = new Observable<Connection>('unmetered');
  const update = ({ isConnected, type }: NetworkState): void =>
    connection.set(
      isConnected === false ? 'none' : type === NetworkStateType.CELLULAR ? 'mobile' : 'unmetered',
    );
  addNetworkStateListener(update);
  void getNetworkStateAsync().then(update);
  return connection;
}
