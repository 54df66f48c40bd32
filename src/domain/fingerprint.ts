import { parseTitle, type ParsedTitle } from './title';
import { channelKey, keyOf, nameKeys } from './title-names';
import { artistKeys, songKeys, versionKey } from './track';
import { LONGFORM_AFTER_SEC, type Video } from './video';

/** How far apart two lengths may be, in seconds, for each strength of other evidence. */
const GAP = {
  /** Nothing but the length says that these are one recording. */
  exact: 2,
  /** Audio tracks and named versions have no opening scene. */
  track: 4,
  upload: 15,
  /** A music video against its track. */
  video: 50,
};
const LARGEST_SHARE = 0.25;
/** Two artists seldom share both a length and a name as long as this. */
const RARE_NAME_LETTERS = 12;
/** Names that an artist gives to many different tracks. */
const STOCK_NAME =
  /^(?:intro|outro|interlude|skit|prelude|untitled|freestyle|overture|finale|(?:main)?(?:theme|title)|allegro|andante|adagio|largo|presto)$/;
/** What exports and playlists put in place of a title that they cannot give. */
const NO_TITLE = /^\[?(?:(?:private|deleted|unavailable) video|video unavailable|unknown)\]?$/i;

export type Facts = Pick<Video, 'videoId' | 'title' | 'creatorIds' | 'creatorName' | 'durationSec'>;

/** What the duplicate check knows about one video. */
export class Fingerprint {
  readonly video: Facts;
  readonly title: ParsedTitle;
  /** Keys for the song's name. Empty where only the id can tell. */
  readonly names: string[];
  /** The key for its name if the title is really "Song - Artist". */
  readonly reversedName: string;
  private madeDetails?: { version: string; notes: string; guests: string };

  constructor(video: Facts) {
    this.video = video;
    this.title = parseTitle(video);
    this.names = this.title.song && !NO_TITLE.test(video.title) ? songKeys(this.title) : [];
    this.reversedName = this.title.isOrderSure ? '' : keyOf(this.title.artist);
  }

  get details(): { version: string; notes: string; guests: string } {
    const { notes, aliases, featured, isOrderSure } = this.title;
    return (this.madeDetails ??= {
      version: versionKey(this.title),
      // Where the order is in doubt, brackets after the artist may belong to the song.
      notes: (isOrderSure ? notes : notes.concat(aliases)).map(keyOf).join(),
      guests: featured.map(keyOf).sort().join(),
    });
  }

  /** Shared by all that can be the same song. */
  exactKey(): string {
    const { version, notes, guests } = this.details;
    const { artist, aliases } = this.title;
    const credit = keyOf(artist + aliases.join(''));
    return `${this.video.creatorName}|${credit}|${this.names[0]}|${version}|${notes}|${guests}`;
  }

  /** Its probable matches are filed under a key that it seeks. */
  looseKeys(): { filed: string[]; sought: string[] } {
    const { title, names } = this;
    const { version } = this.details;
    const keysFor = (songs: string[], artists: string[]): string[] =>
      songs.flatMap((song) => artists.map((artist) => `${song}|${version}|${artist}`));
    const sought = keysFor(names, artistKeys(title));
    const filed = title.isOrderSure ? [...sought] : keysFor(names, nameKeys(title.artist));
    if (this.reversedName) sought.push(...keysFor([this.reversedName], nameKeys(title.song)));

    // An artist's name may be missing, or in another script. An equal length stands in for it.
    const length = this.video.durationSec;
    const name = names[0] ?? '';
    if (length && !STOCK_NAME.test(name)) {
      const isComparable = name.length < RARE_NAME_LETTERS && /^[ -\u024f]+$/.test(title.artist);
      const at = (seconds: number, kind: string): string => `${name}|${version}#${seconds}${kind}`;
      if (title.isOrderSure) filed.push(at(length, isComparable ? 'latin' : 'other'));
      for (const seconds of [length, length - 1, length + 1]) {
        sought.push(at(seconds, 'other'));
        if (!isComparable) sought.push(at(seconds, 'latin'));
      }
    }
    return { filed, sought };
  }
}

function gapBetween(a: Fingerprint, b: Fingerprint): number | null {
  const [first, second] = [a.video.durationSec, b.video.durationSec];
  return first && second ? Math.abs(first - second) : null;
}

/** Those that may count episodes, which years do not. */
function numbersIn(notes: string): string {
  return notes.replace(/(?:19|20)\d\d|\D/g, '');
}

/** An import may know a creator by name alone. */
function isSameCreator({ video: a }: Fingerprint, { video: b }: Fingerprint): boolean {
  if (a.creatorIds.length > 0 && b.creatorIds.length > 0)
    return a.creatorIds[0] === b.creatorIds[0];
  return a.creatorName !== '' && a.creatorName === b.creatorName;
}

/** For two videos with an equal `exact` key. */
export function isSameSong(a: Fingerprint, b: Fingerprint): boolean {
  if (!isSameCreator(a, b)) return false;
  const gap = gapBetween(a, b);
  const isVague = !a.title.artist || STOCK_NAME.test(a.names[0] ?? '');
  if (gap === null) return !isVague;
  if (isVague) return gap === 0;
  // Episodes of one show often share a title, and nearly a length.
  const isLongform = (a.video.durationSec ?? 0) > LONGFORM_AFTER_SEC;
  return (
    gap <= (a.title.channel.isTopic || a.details.version || isLongform ? GAP.track : GAP.upload)
  );
}

/** For two videos that share a key. The more their titles differ, the closer their lengths must be. */
export function isProbablySame(a: Fingerprint, b: Fingerprint): boolean {
  const gap = gapBetween(a, b);
  const areTracks = a.title.channel.isTopic && b.title.channel.isTopic;
  const differ = (x: string, y: string): boolean => x !== y && x !== '' && y !== '';
  const isSameOwner = channelKey(a.title.channel) === channelKey(b.title.channel);
  // "(Live)" or "(Cover)" on two channels is two performances, more often than not.
  const isUnnamedVersion =
    a.details.version !== '' &&
    (!a.details.version.includes(' ') || /cover/.test(a.details.version));
  if (differ(numbersIn(a.details.notes), numbersIn(b.details.notes))) return false;
  if (
    differ(a.details.notes, b.details.notes) ||
    differ(a.details.guests, b.details.guests) ||
    (isUnnamedVersion && !isSameOwner)
  ) {
    return gap !== null && gap <= GAP.exact;
  }
  if (gap === null) return true;
  if (areTracks) return gap <= GAP.track;
  if (
    a.details.version ||
    a.details.notes !== b.details.notes ||
    a.details.guests !== b.details.guests
  )
    return gap <= GAP.upload;
  return (
    gap <=
    Math.min(
      GAP.video,
      LARGEST_SHARE * Math.max(a.video.durationSec ?? 0, b.video.durationSec ?? 0),
    )
  );
}
