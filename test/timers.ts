import { act } from '@testing-library/react-native';
import { afterThisTest } from './cleanup';

const LONG_MS = 1000;

/**
 * Holds every timer of a second or more until the function that it returns is called. Jest's fake
 * timers would also race ahead of replies from a real process, such as the Firebase emulator.
 */
export function holdLongTimers() {
  const { setTimeout, clearTimeout } = globalThis;
  const held = new Map<unknown, () => void>();
  Object.assign(globalThis, {
    setTimeout(callback: (...args: unknown[]) => void, ms = 0, ...args: unknown[]) {
      if (ms < LONG_MS) return setTimeout(callback, ms, ...args);
      const timer = setTimeout(() => undefined);
      held.set(timer, () => callback(...args));
      return timer;
    },
    clearTimeout(timer: Parameters<typeof clearTimeout>[0]) {
      held.delete(timer);
      clearTimeout(timer);
    },
  });
  afterThisTest(() => Object.assign(globalThis, { setTimeout, clearTimeout }));
  return function runOut() {
    const due = [...held.values()];
    held.clear();
    return act(async () => due.forEach((callback) => callback()));
  };
}
