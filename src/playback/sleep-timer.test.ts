import { openPlayback, segment, song } from '@test/playback';

const MINUTE_MS = 60_000;

async function listen() {
  const player = await openPlayback({ segments: { A: [segment(7000, 7200)] } });
  player.playback.playAll([song('A', 7200), song('B')]);
  await player.pass(100);
  return player;
}

test('it fades over the last 10 s, pauses at zero, and only then restores the volume', async () => {
  const { playback, engine, pass, state } = await listen();
  playback.timer.start(1);
  await pass(50);
  expect(engine.volume).toBe(1);
  await pass(5);
  expect(engine.volume).toBe(0.25);
  await pass(4.75);
  expect(state().status).toBe('playing');
  await pass(0.25);
  expect(state()).toMatchObject({ status: 'paused', timer: null });
  expect(engine.calls.indexOf('volume 1')).toBeGreaterThan(engine.calls.indexOf('pause'));
  expect(engine.volume).toBe(1);
});

test('a new timer replaces the old, and ends on time though the app was suspended', async () => {
  const { playback, time, pass, state } = await listen();
  playback.timer.start(15);
  playback.timer.start(60);
  time.now += 15 * MINUTE_MS;
  await pass(1);
  expect(state().status).toBe('playing');
  time.now += 45 * MINUTE_MS;
  await pass(0.25);
  expect(state()).toMatchObject({ status: 'paused', timer: null });
});

test.each(['pause', 'cancel', 'extend'])('%s in the fade brings back full volume', async (what) => {
  const { playback, engine, pass, state } = await listen();
  playback.timer.start(1);
  await pass(55);
  if (what === 'pause') playback.pause();
  else if (what === 'cancel') playback.timer.cancel();
  else playback.timer.extend(5);
  playback.play();
  expect(engine.volume).toBe(1);
  await pass(20);
  expect([state().status, engine.volume]).toEqual(['playing', 1]);
});

test('a timer that ran out during a pause does not stop the next Play', async () => {
  const { playback, engine, time, pass, state } = await listen();
  playback.timer.start(15);
  playback.pause();
  time.now += 480 * MINUTE_MS;
  engine.play();
  await pass(1);
  expect(state()).toMatchObject({ status: 'playing', timer: null });
});

test.each([
  ['playing', 7199, true],
  ['a seek', 9000, false],
  ['a sponsor skip', 6999, false],
])('reaching the end by %s stops an end-of-item timer', async (_how, toSec, isExact) => {
  const { playback, engine, pass, state, heard } = await listen();
  playback.timer.start('endOfItem');
  if (isExact) playback.playNow(song('A', 7200), { startSec: toSec });
  else playback.seek(toSec);
  await pass(5);
  expect(state()).toMatchObject({ status: 'paused', timer: null });
  expect([heard, engine.loaded]).toEqual([['A'], null]);
});

test('afterwards it leads back to where it started, in an earlier item', async () => {
  const { playback, pass, state, order, position } = await openPlayback();
  playback.playAll([song('A', 30), song('B', 100)]);
  await pass(12);
  playback.timer.start(1);
  await pass(61);
  const { timerStartedFrom } = state();
  expect(order()).toBe('A[B]');
  if (timerStartedFrom) playback.goBackTo(timerStartedFrom);
  expect([order(), position()]).toEqual(['[A]B', 12]);
});

test('an engine with no volume control pauses without a fade', async () => {
  const { playback, engine, pass, state } = await listen();
  engine.emit({ type: 'capabilities', capabilities: { ...engine.capabilities, volume: false } });
  playback.timer.start(1);
  await pass(60);
  expect(state().status).toBe('paused');
  expect(engine.calls.filter((call) => call.startsWith('volume'))).toEqual([]);
});
