import { openPlayback, segment, settle, song } from '@test/playback';
import { openStore } from '@test/store';
import fc from 'fast-check';
import { UserStore } from '@/db/user-store';
import { createGuest } from '@/db/users';
import type { Segment } from '@/domain/segments';

type Player = Awaited<ReturnType<typeof openPlayback>>;

const RUNS = { seed: 20270105, numRuns: 120 };

/** Each run has a user of its own in one database. */
async function players() {
  const { database } = await openStore();
  return async (segments: Record<string, Segment[]> = {}) => {
    const time = { now: 1e12 };
    const userId = await database.write((db) => createGuest(db, time.now));
    const store = new UserStore(database, userId, () => time.now);
    let seed = 1;
    const random = () => (seed = (seed * 16807) % 2147483647) / 2147483647;
    return openPlayback({ store, time, segments, random });
  };
}

const steps = <const Name extends string>(...names: Name[]) =>
  fc.array(fc.tuple(fc.constantFrom(...names), fc.nat(99), fc.nat(99)), {
    maxLength: 30,
    size: 'max',
  });

const titles = ({ playback }: Player) => playback.queue.get().items.map(({ video }) => video.title);

test('the queue matches a plain list, and plays all that is ahead once', async () => {
  const open = await players();
  const anySteps = steps(
    ...(['enqueue', 'playNext', 'playNow', 'move', 'remove', 'undone', 'shuffle'] as const),
    ...(['next', 'end', 'tap', 'offline', 'restart'] as const),
  );
  const property = fc.asyncProperty(anySteps, async (sequence) => {
    let player = await open();
    let list = ['a', 'b', 'c'];
    let current = 'a';
    player.playback.playAll(list.map((name) => song(name, 4)));

    for (const [count, [step, first, second]] of sequence.entries()) {
      const { playback, engine, connection } = player;
      const fresh = song(`new ${count}`, 4);
      const [from, to, at] = [first % list.length, second % list.length, list.indexOf(current)];
      if (step === 'enqueue') {
        playback.enqueue([fresh]);
        list.push(fresh.title);
      } else if (step === 'playNext') {
        playback.playNext([fresh]);
        list.splice(at + 1, 0, fresh.title);
      } else if (step === 'playNow') {
        playback.playNow(fresh);
        list.splice(at + 1, 0, (current = fresh.title));
      } else if (step === 'move') {
        playback.move(from, to);
        list.splice(to, 0, ...list.splice(from, 1));
      } else if (step === 'remove' && list.length > 1) {
        playback.remove([player.item(list[from])]);
        list.splice(from, 1);
        if (from === at) current = list[Math.min(at, list.length - 1)];
      } else if (step === 'undone') {
        (first % 2 ? playback.clear() : playback.remove([player.item(list[to])]))();
      } else if (step === 'shuffle') {
        playback.setShuffle(first % 2 === 0);
        expect(titles(player).sort()).toEqual(list.sort());
        list = titles(player);
      } else if (step === 'next' || step === 'end') {
        if (step === 'next') playback.next();
        else playback.seek(4);
        current = list[at + 1] ?? current;
      } else if (step === 'tap') {
        playback.playItem(player.item((current = list[from])).id);
      } else if (step === 'offline') {
        connection.set('none');
        engine.fail('offline');
        connection.set('mobile');
      } else if (step === 'restart') player = await player.restart();
      if (second % 2) await settle();
      expect(titles(player)).toEqual(list);
      expect(player.state().video?.title).toBe(current);
    }

    player = await player.restart();
    player.playback.play();
    await player.pass(list.length * 4 + 1);
    expect(player.heard).toEqual(list.slice(list.indexOf(current)));
    expect(player.state().status).toBe('paused');
    await player.close();
  });
  await fc.assert(property, RUNS);
});

test('skipping never loops: each segment costs one jump for each seek, and the video ends', async () => {
  const open = await players();
  const tenths = (max: number) => fc.nat(max * 10).map((count) => count / 10);
  const anySegments = fc.array(
    fc.tuple(tenths(60), tenths(15)).map(([start, length]) => segment(start, start + length + 0.1)),
    { maxLength: 6 },
  );
  const property = fc.asyncProperty(
    anySegments,
    tenths(5),
    steps('pass', 'seek', 'undo', 'speed', 'pause'),
    async (segments, landsEarlySec, sequence) => {
      const player = await open({ A: segments });
      const { playback, engine, notices, pass } = player;
      engine.landsEarlySec = landsEarlySec;
      playback.playNow(song('A', 60));

      async function expectNoRepeat(action: () => unknown) {
        const before = notices.length;
        await action();
        expect(notices.length - before).toBeLessThanOrEqual(segments.length);
      }
      for (const [step, amount] of sequence) {
        const last = notices.at(-1);
        if (step === 'pass') await expectNoRepeat(() => pass(amount / 5));
        else if (step === 'seek') playback.seek(amount * 0.7);
        else if (step === 'speed') playback.setSpeed(1 + amount / 50);
        else if (step === 'pause') playback.toggle();
        else if (last?.type === 'skipped') {
          last.undo();
          await settle();
          expect(notices.at(-1)).toBe(last);
        }
      }
      playback.play();
      await expectNoRepeat(() => pass(61 + 6 * landsEarlySec + landsEarlySec));
      expect([player.state().status, player.position()]).toEqual(['paused', 0]);
      await player.close();
    },
  );
  await fc.assert(property, RUNS);
});

test('the volume is full outside a fade, and nothing plays on past the timer', async () => {
  const open = await players();
  const anySteps = steps(
    ...(['timer', 'extend', 'cancel', 'endOfItem', 'pass', 'suspend'] as const),
    ...(['toggle', 'call', 'next', 'offline', 'online', 'gone', 'embed'] as const),
  );
  const property = fc.asyncProperty(anySteps, async (sequence) => {
    const player = await open();
    const { playback, engine, connection, time, state, pass } = player;
    playback.setRepeat('all');
    playback.playAll([...'ABCDEFGH'].map((name) => song(name, 13)));
    playback.timer.start(0.25);

    for (const [step, amount] of sequence) {
      const { timer: before } = state();
      if (step === 'timer') playback.timer.start(0.2 + amount / 200);
      else if (step === 'extend') playback.timer.extend(0.1);
      else if (step === 'cancel') playback.timer.cancel();
      else if (step === 'endOfItem') playback.timer.start('endOfItem');
      else if (step === 'toggle') playback.toggle();
      else if (step === 'call') engine.pause();
      else if (step === 'next') playback.next();
      else if (step === 'offline') engine.fail('offline');
      else if (step === 'online') connection.set(amount % 2 ? 'mobile' : 'unmetered');
      else if (step === 'gone') engine.fail('removed');
      else if (step === 'embed') {
        const capabilities = { ...engine.capabilities, volume: amount % 2 === 0 };
        engine.emit({ type: 'capabilities', capabilities });
      } else {
        if (step === 'suspend') time.now += amount * 200;
        await pass(0.25 + Math.floor(amount / 10));
        if (before?.mode === 'minutes' && before.endsAt <= time.now)
          expect(state().status).toBe('paused');
      }
      const { timer, status } = state();
      const isFading = timer?.mode === 'minutes' && timer.endsAt - time.now < 10_000;
      if (!isFading || status === 'paused') expect(engine.volume).toBe(1);
      if (status === 'paused') expect(engine.status).toBe('paused');
    }
    await player.close();
  });
  await fc.assert(property, RUNS);
});
