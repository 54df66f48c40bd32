import { configureStore, type EnhancedStore } from '@reduxjs/toolkit';
import { useSelector } from 'react-redux';
import { playbackSlice } from './playback-slice';
import { themeSlice } from './theme-slice';

const reducer = { playback: playbackSlice.reducer, theme: themeSlice.reducer };

export type ReduxState = { [Name in keyof typeof reducer]: ReturnType<(typeof reducer)[Name]> };
export type ReduxStore = EnhancedStore<ReduxState>;

export function createReduxStore(): ReduxStore {
  // The development checks would walk a queue of any length at every tick.
  return configureStore({
    reducer,
    middleware: (defaults) => defaults({ immutableCheck: false, serializableCheck: false }),
    devTools: false,
  });
}

export const useRedux = useSelector.withTypes<ReduxState>();
