import { Pacer } from './pacer';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a pause falls due after a slice of work, lets other tasks run and starts a new slice', async () => {
  const pacer = new Pacer();
  jest.advanceTimersByTime(39);
  expect(pacer.isDue).toBe(false);
  jest.advanceTimersByTime(1);
  expect(pacer.isDue).toBe(true);

  const order: string[] = [];
  setTimeout(() => order.push('other task'));
  const paused = pacer.pause().then(() => order.push('resumed'));
  await jest.runAllTimersAsync();
  await paused;
  expect(order).toEqual(['other task', 'resumed']);
  expect(pacer.isDue).toBe(false);
});
