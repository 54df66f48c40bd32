import { parseTitle, type ParsedTitle } from './title';
import { keyOf, nameKeys } from './title-names';
import { artistKeys, songKeys, versionKey } from './track';
import type { Video } from './video';

/** Two artists seldom share both a length and a name as long as this. */
const RARE_NAME_LETTERS = 12;
/** Names that an artist gives to many different tracks. */
export const STOCK_NAME =
  /^(?:intro|outro|interlude|skit|prelude|untitled|track\d*|livestream|freestyle|overture|finale|(?:main)?(?:theme|title)|allegro|andante|adagio|largo|presto)$/;
/** What exports and playlists put in place of a title that they cannot give. */
const NO_TITLE = /^\[?(?:(?:private|deleted|unavailable) video|video unavailable|unknown)\]?$/i;
/** What tells two tracks apart though the parser passes over it: "1.5", "C#", "Video 2024", "Mono". */
const MARKS = /\d+|\b[a-g][#♯♭]|\+\+|\b(?:mono|single|the musical)\b/gi;
const NOT_MARKS =
  /\b(?:[48]k|1080p|720p)\b|\d{4}(?= (?:digital )?remaster)|remaster\S* (?:version |in )?\d{4}/gi;
/** A title this long is a list of names and search words, which the parser seldom sorts out. */
const WORDY_LETTERS = 60;
const OPENING_LETTERS = 10;
const LEADING_LABELS = /^(?:(?:official|full|video|audio|4k)\b|[#|\s-])+/i;

export type Facts = Pick<Video, 'videoId' | 'title' | 'creatorIds' | 'creatorName' | 'durationSec'>;

/** What the duplicate check knows about one video. */
export class Fingerprint {
  readonly video: Facts;
  readonly title: ParsedTitle;
  /** Keys for the song's name. Empty where only the id can tell. */
  readonly names: string[];
  /** The key for its name if the title is really "Song - Artist". */
  readonly reversedName: string;
  /** How a wordy title starts. Empty for other titles, and where the length is unknown. */
  readonly opening: string;
  private madeDetails?: { version: string; notes: string; guests: string };

  constructor(video: Facts) {
    this.video = video;
    this.title = parseTitle(video);
    this.names = this.title.song && !NO_TITLE.test(video.title) ? songKeys(this.title) : [];
    this.reversedName = this.title.isOrderSure ? '' : keyOf(this.title.artist);
    const isWordy = video.durationSec && video.title.length >= WORDY_LETTERS;
    this.opening = isWordy
      ? video.title.replace(LEADING_LABELS, '').slice(0, OPENING_LETTERS).toLowerCase()
      : '';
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
    const marks =
      this.video.title.replace(NOT_MARKS, '').match(MARKS)?.sort().join().toLowerCase() ?? '';
    return `${this.video.creatorName}|${credit}|${this.names[0]}|${version}|${notes}|${guests}|${marks}`;
  }

  /** Keys for a wordy title's opening at its own length, then a second either side. */
  openingKeys(): string[] {
    const length = this.video.durationSec;
    if (!this.opening || !length) return [];
    return [length, length - 1, length + 1].map((seconds) => `${this.opening}@${seconds}`);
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
      const isComparable =
        name.length < RARE_NAME_LETTERS && /^[ -\u024f]+$|[a-z]{3}/i.test(title.artist);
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
