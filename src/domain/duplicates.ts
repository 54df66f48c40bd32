import { Fingerprint, type Facts } from './fingerprint';
import { isProbablySame, isReworded, isSameSong } from './likeness';

/** Places in a list that hold the same song, in order. */
type Copies = number[];
/** Songs that are probably one song, in order. A family of one has more than one copy. */
export type Family = Copies[];

interface Song {
  print: Fingerprint;
  copies: Copies;
  isSuspect: boolean;
}

/** Bounds the work where very many songs share a key, so that time stays linear. */
const MOST_RIVALS = 12;
const STEP = 250;
/** Reading titles is most of the work. */
const READING_SHARE = 0.8;

class Index<Item> {
  private readonly byKey = new Map<string, Item[]>();

  add(key: string, item: Item): void {
    const items = this.byKey.get(key);
    if (!items) this.byKey.set(key, [item]);
    else if (items.push(item) > MOST_RIVALS) items.shift();
  }

  find(keys: readonly string[], fits: (item: Item) => boolean): Item | undefined {
    for (const key of keys) {
      const item = this.byKey.get(key)?.find(fits);
      if (item) return item;
    }
    return undefined;
  }
}

/** Groups a list's repeats. It yields its progress, from 0 to 1, so that a caller can pause. */
export function* findDuplicates(videos: readonly Facts[]): Generator<number, Family[]> {
  const census = new Census();
  for (let from = 0; from < videos.length; from += STEP) {
    yield (READING_SHARE * from) / videos.length;
    videos.slice(from, from + STEP).forEach((video, offset) => census.add(video, from + offset));
  }
  const { suspects, others } = census.sort();
  const families = new Families();
  for (let from = 0; from < suspects.length; from += STEP) {
    yield READING_SHARE + ((1 - READING_SHARE) * from) / suspects.length;
    suspects.slice(from, from + STEP).forEach((song) => families.add(song));
  }
  return inListOrder(families.all.concat(others.map((song) => [song])));
}

/** Finds the few songs that share their name with another. The rest need no closer look. */
class Census {
  private readonly byId = new Map<string, Song>();
  private readonly firstByName = new Map<string, Song>();

  add(video: Facts, place: number): void {
    const known = this.byId.get(video.videoId);
    if (known) {
      known.copies.push(place);
      return;
    }
    const song = { print: new Fingerprint(video), copies: [place], isSuspect: false };
    this.byId.set(video.videoId, song);
    for (const name of song.print.names) {
      if (!this.suspect(song, name)) this.firstByName.set(name, song);
    }
    const openings = song.print.openingKeys();
    for (const opening of openings) this.suspect(song, opening);
    if (openings[0]) this.firstByName.set(openings[0], song);
  }

  /** `others` are repeated by id alone. */
  sort(): { suspects: Song[]; others: Song[] } {
    const songs = [...this.byId.values()];
    for (const song of songs) this.suspect(song, song.print.reversedName);
    const suspects = songs.filter(({ isSuspect }) => isSuspect);
    return {
      // A title whose order is in doubt is compared with the sure ones, both ways round.
      suspects: [true, false].flatMap((isSure) =>
        suspects.filter(({ print }) => print.title.isOrderSure === isSure),
      ),
      others: songs.filter(({ isSuspect, copies }) => !isSuspect && copies.length > 1),
    };
  }

  private suspect(song: Song, name: string): boolean {
    const namesake = this.firstByName.get(name);
    if (namesake) namesake.isSuspect = song.isSuspect = true;
    return namesake !== undefined;
  }
}

class Families {
  readonly all: Song[][] = [];
  private readonly songs = new Index<Song>();
  private readonly relatives = new Index<Song[]>();

  add(song: Song): void {
    const { print } = song;
    const exact = print.exactKey();
    const original = this.songs.find([exact], (other) => isSameSong(other.print, print));
    if (original) {
      for (const place of song.copies) original.copies.push(place);
      // Later copies must agree with the first length that is known.
      if (!original.print.video.durationSec) original.print = print;
      return;
    }
    this.songs.add(exact, song);
    const { filed, sought } = print.looseKeys();
    const openings = print.openingKeys();
    const allFit = (rule: typeof isProbablySame) => (members: Song[]) =>
      members.slice(0, MOST_RIVALS).every((other) => rule(other.print, print));
    let family =
      this.relatives.find(sought, allFit(isProbablySame)) ??
      this.relatives.find(openings, allFit(isReworded));
    if (family) family.push(song);
    else this.all.push((family = [song]));
    for (const key of filed.concat(openings.slice(0, 1))) this.relatives.add(key, family);
  }
}

function inListOrder(families: Song[][]): Family[] {
  const byFirst = (a: Copies | undefined, b: Copies | undefined): number =>
    (a?.[0] ?? 0) - (b?.[0] ?? 0);
  return families
    .filter((family) => family.length > 1 || family.some(({ copies }) => copies.length > 1))
    .map((family) => family.map(({ copies }) => copies.sort((a, b) => a - b)).sort(byFirst))
    .sort((a, b) => byFirst(a[0], b[0]));
}

export function findDuplicatesAtOnce(videos: readonly Facts[]): Family[] {
  const search = findDuplicates(videos);
  for (;;) {
    const step = search.next();
    if (step.done) return step.value;
  }
}
