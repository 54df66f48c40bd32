import { createHash } from 'node:crypto';

/** The made-up creators and videos that every stand-in service knows. */
export interface StandInCreator {
  id: string;
  name: string;
}

export interface StandInVideo {
  id: string;
  title: string;
  creators: StandInCreator[];
  /** 0 for a live stream. */
  seconds: number;
  description?: string;
  /** A playability status other than OK. */
  refusal?: { status: string; reason: string };
  /** Offered as plain files, with no HLS. */
  filesOnly?: boolean;
}

/** A stable id in YouTube's alphabet. */
export function idFrom(text: string, length: number) {
  return createHash('sha256').update(text).digest('base64url').slice(0, length);
}

export function creator(name: string): StandInCreator {
  return { id: `UC${idFrom(name, 22)}`, name };
}

export function video(
  title: string,
  by: StandInCreator | StandInCreator[],
  seconds: number,
  rest: Partial<StandInVideo> = {},
): StandInVideo {
  const creators = [by].flat();
  return { id: idFrom(`${title} ${creators[0].name}`, 11), title, creators, seconds, ...rest };
}

export const CREATORS = {
  sine: creator('The Sine Waves'),
  pink: creator('Pink Noise Orchestra'),
  relay: creator('Relay Click - Topic'),
  lowPass: creator('Low Pass Club'),
  talk: creator('Signal Path Podcast'),
  books: creator('Open Shelf Audiobooks'),
};

const { sine, pink, relay, lowPass, talk, books } = CREATORS;

export const VIDEOS = {
  song: video('The Sine Waves - Night Drive (Official Video)', sine, 180),
  secondSong: video('The Sine Waves - Carrier Tone (Official Audio)', sine, 210),
  thirdSong: video('The Sine Waves - Phase Shift', sine, 240),
  plainFile: video('Warm Up', relay, 180, { filesOnly: true }),
  collaboration: video('Crossfade (feat. Low Pass Club)', [pink, lowPass], 210),
  jingle: video('Station Ident', relay, 4),
  sponsored: video('How a tuner finds a station', talk, 240),
  podcast: video('Episode 12: Why tape sounds warm', talk, 2400, {
    description:
      'In this episode:\n0:00 Welcome\n4:30 Bias and hiss\n18:00 Saturation\n33:10 Questions',
  }),
  audiobook: video('A Short History of Radio (full audiobook)', books, 3600),
  live: video('Low Pass radio: slow beats all night', lowPass, 0),
  private: video('Rehearsal tape', pink, 180, {
    refusal: { status: 'LOGIN_REQUIRED', reason: 'This video is private' },
  }),
};

const MOODS = ['Amber', 'Quiet', 'Northern', 'Paper', 'Slow', 'Electric'];
const THINGS = ['Harbour', 'Static', 'Lanterns', 'Orbit', 'Weather', 'Frequency'];

const BACK_CATALOGUE = MOODS.flatMap((mood, row) =>
  THINGS.map((thing, column) => {
    const by = [pink, lowPass, relay][(row + column) % 3];
    const title = by === relay ? `${mood} ${thing}` : `${by.name} - ${mood} ${thing}`;
    return video(title, by, 180 + 30 * (column % 3));
  }),
);

export const ALL_VIDEOS = [...Object.values(VIDEOS), ...BACK_CATALOGUE];

/** The videos that hold every word, or all of them, so that any search in the demo finds some. */
export function findVideos(query: string) {
  const words = query.toLowerCase().split(/\s+/);
  const found = ALL_VIDEOS.filter(({ title, creators }) => {
    const text = `${title} ${creators.map(({ name }) => name).join(' ')}`.toLowerCase();
    return words.every((word) => text.includes(word));
  });
  return found.length > 0 ? found : ALL_VIDEOS;
}
