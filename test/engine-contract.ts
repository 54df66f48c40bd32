import assert from 'node:assert/strict';
import type { Video } from '@/domain/video';
import type { Engine, EngineEvent, LoadRequest } from '@/playback/engine';

type Command = 'load' | 'play' | 'pause' | 'seek' | 'setSpeed' | 'setVolume' | 'stop';

/** An engine under test, in this process or in a browser. */
export interface EngineRig {
  /** Two videos of at least 100 seconds, and one that cannot be played. */
  videos: { first: Video; second: Video; unplayable: Video };
  send<Name extends Command>(name: Name, ...args: Parameters<Engine[Name]>): unknown;
  /** Every event so far. */
  events(): EngineEvent[] | Promise<EngineEvent[]>;
  /** Lets about a quarter of a second pass. */
  tick(): Promise<void>;
  /** What the player underneath is really doing. */
  output(): Promise<{ isAudible: boolean; positionSec: number; speed: number; volume: number }>;
}

type EventOf<Type> = Extract<EngineEvent, { type: Type }>;

async function all<Type extends EngineEvent['type']>(rig: EngineRig, type: Type) {
  return (await rig.events()).filter((event): event is EventOf<Type> => event.type === type);
}

async function until(rig: EngineRig, what: string, holds: () => Promise<boolean>) {
  for (let ticks = 0; ticks < 120; ticks++) {
    if (await holds()) return;
    await rig.tick();
  }
  assert.fail(`Never ${what}: ${JSON.stringify((await rig.events()).slice(-5))}`);
}

const status = (rig: EngineRig, wanted: string) =>
  until(rig, wanted, async () => (await all(rig, 'status')).at(-1)?.status === wanted);

const position = (rig: EngineRig, from: number, to: number) =>
  until(rig, `between ${from} and ${to}`, async () => {
    const seconds = (await all(rig, 'time')).at(-1)?.positionSec ?? -1;
    return seconds > from && seconds < to;
  });

async function ticks(rig: EngineRig, count: number) {
  for (let done = 0; done < count; done++) await rig.tick();
}

function load(rig: EngineRig, request: Partial<LoadRequest> = {}) {
  return rig.send('load', {
    video: rig.videos.first,
    startSec: 0,
    speed: 1,
    view: 'audio',
    play: true,
    ...request,
  });
}

/** What the controller relies on in every engine. Register each as a test. */
export const ENGINE_CONTRACT: Record<string, (rig: EngineRig) => Promise<void>> = {
  async 'plays from the start position at the given speed, and reports its time'(rig) {
    await load(rig, { startSec: 50, speed: 1.5 });
    await status(rig, 'playing');
    await position(rig, 50, 80);
    await until(rig, 'at speed', async () => (await all(rig, 'speed')).at(-1)?.speed === 1.5);
    assert.partialDeepStrictEqual(await rig.output(), { isAudible: true, speed: 1.5 });
    // A keyframe can lie a little before the position asked for.
    assert.deepEqual(
      (await all(rig, 'time')).filter((time) => time.positionSec < 47),
      [],
    );
  },

  async 'loads paused, stays paused when the speed changes, and plays when asked'(rig) {
    await load(rig, { play: false, startSec: 20 });
    await status(rig, 'paused');
    await ticks(rig, 4);
    await rig.send('setSpeed', 2);
    await ticks(rig, 2);
    assert.equal((await rig.output()).isAudible, false);
    await rig.send('play');
    await position(rig, 20.5, 60);
    assert.partialDeepStrictEqual(await rig.output(), { isAudible: true, speed: 2 });
  },

  async 'pauses where it is, and seeks'(rig) {
    await load(rig);
    await status(rig, 'playing');
    await rig.send('seek', 70);
    await position(rig, 70, 95);
    await rig.send('pause');
    await status(rig, 'paused');
    await ticks(rig, 2);
    const paused = await rig.output();
    await ticks(rig, 3);
    assert.equal(paused.isAudible, false);
    assert.equal((await rig.output()).positionSec, paused.positionSec);
  },

  async 'ends once'(rig) {
    await load(rig, { startSec: (rig.videos.first.durationSec ?? 0) - 1 });
    await until(rig, 'ended', async () => (await all(rig, 'ended')).length > 0);
    await ticks(rig, 4);
    assert.equal((await all(rig, 'ended')).length, 1);
    assert.equal((await rig.output()).isAudible, false);
  },

  async 'reports only the latest load, and keeps the volume across loads'(rig) {
    await load(rig, { startSec: 90 });
    await position(rig, 90, 120);
    await rig.send('setVolume', 0.5);
    await load(rig, { video: rig.videos.second, speed: 2 });
    const earlier = (await all(rig, 'time')).length;
    await position(rig, 0.5, 60);
    assert.deepEqual(
      (await all(rig, 'time')).slice(earlier).filter((time) => time.positionSec > 60),
      [],
    );
    assert.partialDeepStrictEqual(await rig.output(), { isAudible: true, speed: 2, volume: 0.5 });
  },

  async 'fails once for an unplayable video, and then plays another'(rig) {
    await load(rig, { video: rig.videos.unplayable });
    await until(rig, 'failed', async () => (await all(rig, 'failed')).length > 0);
    await load(rig);
    await status(rig, 'playing');
    assert.equal((await all(rig, 'failed')).length, 1);
  },

  async 'is silent after stop'(rig) {
    await load(rig);
    await status(rig, 'playing');
    await rig.send('stop');
    const count = (await rig.events()).length;
    await ticks(rig, 3);
    assert.equal((await rig.output()).isAudible, false);
    assert.equal((await rig.events()).length, count);
  },
};
