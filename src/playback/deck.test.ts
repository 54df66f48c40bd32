import { openPlayback, settle, song } from '@test/playback';
import { saveCreatorSpeed } from './memory/creator-speeds';

const book = song('book', 3600);

async function leaveBookAt(positionSec: number) {
  const player = await openPlayback();
  player.playback.playNow(book, { startSec: positionSec - 3 });
  await player.pass(3);
  player.playback.playAll([song('A')]);
  return player.restart();
}

describe('resuming', () => {
  test('a load that fails does not erase the resume point', async () => {
    const first = await leaveBookAt(1843);
    first.engine.failures.set('book', 'server');
    first.playback.playNow(book);
    await first.pass(1);
    first.playback.play();
    await first.pass(1);
    first.playback.playAll([song('A')]);
    const second = await first.restart();
    second.playback.playNow(book);
    const loads = [...first.engine.loads.slice(0, 2), ...second.engine.loads];
    expect(loads.map(({ startSec }) => startSec)).toEqual([1843, 1843, 1843]);
  });

  test('a long video is saved every 15 s, and on pause and seek, and a song is not', async () => {
    const { playback, pass } = await openPlayback();
    const saved = (videoId = 'book') => playback.resumePositions.get(videoId)?.positionSec;
    playback.playAll([song('A', 100), book]);
    await pass(134);
    expect([saved('A'), saved()]).toEqual([undefined, 30]);
    playback.pause();
    expect(saved()).toBe(34);
    playback.seekBy(30);
    expect(saved()).toBe(64);
  });

  test.each([
    [1, 1843],
    [6, 1838],
    [600, 1833],
  ])('after a pause of %i min it carries on from %i', async (minutes, expected) => {
    const { playback, engine, time, pass, position } = await leaveBookAt(1843);
    time.now += minutes * 60_000;
    playback.playNow(book);
    expect(engine.loaded?.startSec).toBe(expected);
    await pass(1843 - expected);
    playback.pause();
    time.now += minutes * 60_000;
    // From the lock screen.
    engine.play();
    expect(position()).toBe(expected);
  });

  test('a bookmark resumes exactly, however long ago it was left', async () => {
    const { playback, time, pass, position } = await leaveBookAt(2000);
    time.now += 1e9;
    playback.playNow(book, { startSec: 1843 });
    await pass(1);
    playback.pause();
    expect(position()).toBe(1844);
    time.now += 1e9;
    playback.playNow(book, { startSec: 1843 });
    expect(position()).toBe(1843);
  });

  test('a finished video starts over', async () => {
    const { playback, engine } = await leaveBookAt(3595);
    playback.playNow(book);
    expect(engine.loaded?.startSec).toBe(0);
  });

  test('a video started before the positions have been read still resumes', async () => {
    const { playback, engine } = await (await leaveBookAt(1843)).restart({ waits: false });
    // A stream takes longer to resolve than the database to answer.
    const load = jest.spyOn(engine, 'load').mockImplementation(() => undefined);
    playback.playNow(book);
    await settle();
    expect([load.mock.calls.length, engine.positionSec]).toEqual([1, 1843]);
  });
});

describe('speed', () => {
  async function withSavedSpeed(speed: number) {
    const player = await openPlayback();
    const creator = { creatorId: 'by B', name: 'B', avatarUrl: null };
    await player.store.write(saveCreatorSpeed, creator, speed);
    await settle();
    return player;
  }

  test("a creator's speed is in the load, and a change lasts for one item", async () => {
    const { playback, engine, pass, state } = await withSavedSpeed(1.5);
    playback.playAll([song('A'), song('B'), song('C')]);
    await pass(1);
    playback.setSpeed(2.013);
    expect(state().speed).toBe(2);
    await pass(30);
    expect(engine.loads.map(({ speed }) => speed)).toEqual([1, 1.5, 1]);
  });

  test('it holds from the first sound when only the stream names the creator', async () => {
    const { playback, engine } = await withSavedSpeed(1.5);
    playback.playNow({ ...song('B'), creatorIds: [] });
    engine.emit({ type: 'details', details: { video: song('B'), description: '', loudnessDb: 0 } });
    expect([engine.status, engine.speed]).toEqual(['buffering', 1.5]);
  });

  test('it follows what the engine can do, and shows what the engine does', async () => {
    const { playback, engine, pass, state } = await withSavedSpeed(3);
    const limit = (maxSpeed: number) =>
      engine.emit({ type: 'capabilities', capabilities: { ...engine.capabilities, maxSpeed } });
    playback.playNow(song('B'));
    await pass(1);
    limit(2);
    expect(state().speed).toBe(2);
    engine.emit({ type: 'speed', speed: 1.75 });
    expect(state().speed).toBe(1.75);
    limit(3);
    expect(engine.speed).toBe(3);
  });
});

test('ticks publish the position and nothing else', async () => {
  const { playback, pass } = await openPlayback();
  playback.playAll([book, song('A')]);
  await pass(1);
  const changes = jest.fn();
  playback.state.subscribe(changes);
  playback.queue.subscribe(changes);
  await pass(60);
  expect(changes).not.toHaveBeenCalled();
});
