import { statements } from '@test/fakes/expo-sqlite';
import { openPlayback, settle, song } from '@test/playback';
import { Failure } from '@/domain/failure';
import type { Video } from '@/domain/video';
import { PAGE_SIZE } from './paged-list';
import type { ListOptions } from './rules/lineup';

const LENGTH = PAGE_SIZE + 500;
const names = (prefix = '') => Array.from({ length: LENGTH }, (_, at) => `${prefix}${at}`);

type Player = Awaited<ReturnType<typeof openPlayback>>;

const titles = ({ playback }: Player) => playback.queue.get().items.map(({ video }) => video.title);

/** Plays a list whose first page comes at once, and whose others wait to be let through. */
async function startList(
  { playback }: Player,
  options: ListOptions = {},
  videos: (Video | undefined)[] = names().map((name) => song(name)),
) {
  const gate = Promise.withResolvers<null>();
  const pages: number[] = [];
  const shares: number[] = [];
  const read = async (indexes: readonly number[]) => {
    if (pages.push(indexes.length) > 1) await gate.promise;
    return indexes.map((index) => videos[index]);
  };
  const done = playback.playPaged({ length: videos.length, read }, options, (share) =>
    shares.push(share),
  );
  await settle();
  const finish = (failure?: Failure) => (failure ? gate.reject(failure) : gate.resolve(null), done);
  return { pages, shares, finish };
}

test('the tapped song plays from the first page, and the rest joins without a reload', async () => {
  const player = await openPlayback();
  const { pages, shares, finish } = await startList(player, { startIndex: 3000 });
  await player.pass(1);
  expect([player.heard, player.state().upNext?.title]).toEqual([['3000'], '3001']);
  expect(player.playback.isLoadingList.get()).toBe(true);

  await finish();
  expect(player.playback.isLoadingList.get()).toBe(false);
  expect(pages).toEqual([250, PAGE_SIZE, 250]);
  expect(shares).toEqual([250 / LENGTH, (250 + PAGE_SIZE) / LENGTH]);
  expect(player.engine.loads).toHaveLength(1);
  const restarted = await player.restart();
  expect(titles(restarted)).toEqual(names());
  expect(restarted.playback.queue.get().index).toBe(3000);
});

test('a shuffle draws on the whole list from the start, and can be turned off', async () => {
  let seed = 1;
  const player = await openPlayback({
    random: () => (seed = (seed * 16807) % 2147483647) / 2 ** 31,
  });
  const { finish } = await startList(player, { shuffle: true });
  const first = titles(player);
  expect(Math.max(...first.map(Number))).toBeGreaterThan(PAGE_SIZE);
  player.playback.next();
  await finish();
  expect(titles(player).slice(0, first.length)).toEqual(first);
  expect(player.playback.queue.get().index).toBe(1);
  player.playback.setShuffle(false);
  expect([titles(player), player.state().video?.title]).toEqual([names(), first[1]]);
});

describe('while the rest is being read', () => {
  test('edits land where they would have on the whole list', async () => {
    const player = await openPlayback();
    const { playback } = player;
    const { finish } = await startList(player);
    playback.enqueue([song('last')]);
    playback.enqueue([song('undone')])();
    playback.playNext([song('next')]);
    playback.playNow(song('now'));
    playback.setRepeat('all');
    await finish();
    expect(titles(player)).toEqual(['0', 'now', 'next', ...names().slice(1), 'last']);
    expect(player.state()).toMatchObject({ video: { title: 'now' }, repeat: 'all' });
  });

  test('a shuffle keeps what was heard behind, and passes over nothing', async () => {
    let seed = 1;
    const player = await openPlayback({
      random: () => (seed = (seed * 16807) % 2147483647) / 2 ** 31,
    });
    const { playback } = player;
    const { finish } = await startList(player);
    playback.setShuffle(true);
    playback.next();
    playback.playNext([song('next')]);
    const beginning = titles(player).slice(0, 3);
    await finish();
    expect([titles(player).slice(0, 3), playback.queue.get().index]).toEqual([beginning, 1]);
    expect(titles(player).sort()).toEqual([...names(), 'next'].sort());
  });

  test('another long list takes over, and the first is read no further', async () => {
    const player = await openPlayback();
    const first = await startList(player);
    const others = names('other ');
    const second = await startList(
      player,
      {},
      others.map((name) => song(name)),
    );
    await first.finish();
    expect([first.pages.length, player.playback.isLoadingList.get()]).toEqual([2, true]);
    await second.finish();
    expect(titles(player)).toEqual(others);
  });

  test('a short list takes over', async () => {
    const player = await openPlayback();
    const { finish } = await startList(player);
    player.playback.playAll([song('A')]);
    expect(player.playback.isLoadingList.get()).toBe(false);
    await finish();
    expect(player.order()).toBe('[A]');
  });

  test('Undo brings back the earlier queue for good', async () => {
    const player = await openPlayback();
    player.playback.enqueue([song('A'), song('B')]);
    const { finish } = await startList(player);
    for (const notice of player.notices) if (notice.type === 'replaced') notice.undo();
    await finish();
    expect(player.order()).toBe('[A]B');
  });

  test('a failure is passed on, and the first page plays on', async () => {
    const player = await openPlayback();
    const { finish } = await startList(player);
    await expect(finish(new Failure('damaged-library'))).rejects.toThrow(Failure);
    await player.pass(21);
    expect([player.heard, player.playback.isLoadingList.get()]).toEqual([['0', '1'], false]);
  });

  test('closing keeps the first page, and writes nothing later', async () => {
    const player = await openPlayback();
    const { finish } = await startList(player);
    const restarted = await player.restart();
    statements.length = 0;
    await finish();
    await settle();
    expect([statements, titles(restarted)]).toEqual([[], names().slice(0, 250)]);
  });
});

test('a list that begins with gaps starts at its first video', async () => {
  const player = await openPlayback();
  const videos = names().map((name, at) => (at < 300 ? undefined : song(name)));
  await (await startList(player, {}, videos)).finish();
  expect([titles(player), player.state().video?.title]).toEqual([names().slice(300), '300']);
});

describe('a list that has not begun to play', () => {
  const afterGaps = () => names().map((name, at) => (at < 300 ? undefined : song(name)));

  test('gives way to one chosen later', async () => {
    const player = await openPlayback();
    const { finish } = await startList(player, {}, afterGaps());
    player.playback.playAll([song('A')]);
    await finish();
    expect(titles(player)).toEqual(['A']);
  });

  test('stays silent after a sign-out', async () => {
    const player = await openPlayback();
    const { finish } = await startList(player, {}, afterGaps());
    await player.restart();
    await finish();
    await startList(player, {}, [song('A')]);
    expect([player.engine.loads.length, titles(player).length]).toEqual([0, 0]);
  });
});

test('nothing plays if the tapped song has gone', async () => {
  const player = await openPlayback();
  const { finish } = await startList(player, { startIndex: 1 }, [song('A'), undefined]);
  expect([await finish(), player.order()]).toEqual([false, '']);
});

test('a long queue is saved a page at a time, in one transaction', async () => {
  const { playback } = await openPlayback();
  statements.length = 0;
  playback.enqueue(names().map((name) => song(name)));
  await settle();
  const count = (pattern: RegExp) => statements.filter((text) => pattern.test(text)).length;
  expect([count(/^begin/), count(/into queue_items/)]).toEqual([1, 2]);
});
