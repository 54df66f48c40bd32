import {
  channelKey,
  keyOf,
  namesChannel,
  readChannel,
  splitNames,
  plainWords,
  type Channel,
} from './title-names';
import { chooseNames, type Name } from './title-order';
import { splitTitle, type Piece } from './title-pieces';
import { mayBeRemark, readRemark, withoutTrailingLabel } from './title-words';

export interface ParsedTitle {
  /** As credited, such as "A & B". The channel's artist where the title names none. */
  artist: string;
  song: string;
  featured: string[];
  producers: string[];
  /** Lower case, such as "live" or "tiesto remix". Empty for the usual recording. */
  version: string;
  /** The parts that are neither a label nor any of the above: a translation, a film, a year. */
  notes: string[];
  /** Other spellings of the artist that the title gives in brackets. */
  aliases: string[];
  /** False where "Song - Artist" is as good a reading as "Artist - Song". */
  isOrderSure: boolean;
  channel: Channel;
}

interface Findings {
  names: Name[];
  featured: string[];
  producers: string[];
  version: string[];
  notes: string[];
}

/** Twice YouTube's limit. A file may hold any length, and the rest is not worth the time. */
const LONGEST = 200;
const CREDIT =
  /(?:^| )(?:(feat|ft|featuring)|prod|pro(?=\.)|produced by|dir(?=\.)|directed by|توزيع)(?:\. ?| )/i;
const HASHTAGS = /(?: +#[^\s\d#][^\s#]*)+$/;
/** Version words that are safe to cut from the end of a name, which "Long Live" is not. */
const TRAILING_VERSION =
  / (?:remix|acoustic|instrumental|karaoke|slowed|sped up|teaser|trailer|reaction|dance practice|cover (?:by|version)|live (?:at|from|session|performance|version|video|clip|\d{4}))\b/i;

const PLAIN_VERSION = /^(?:live|remix|cover|acoustic|instrumental|karaoke|slowed)$/i;

/** Reads a video's title, in any script, as an artist, a song and a version. */
export function parseTitle(video: { title: string; creatorName: string }): ParsedTitle {
  const channel = readChannel(video.creatorName.slice(0, LONGEST));
  const found = sortPieces(video.title.slice(0, LONGEST), channel);
  if (video.title.length > LONGEST) found.notes.push(video.title.slice(LONGEST));
  const { artist, song, isOrderSure } = chooseNames(found.names, channel);
  const { featured, producers, notes } = found;
  for (const name of found.names) {
    if (name !== artist && name !== song) notes.push(name.text);
    if (name !== artist) for (const aside of name.asides) notes.push(aside.text);
  }
  return {
    artist: artist?.text ?? channel.artist,
    song: song?.text ?? video.title.trim().slice(0, LONGEST),
    featured,
    producers,
    version:
      found.version.length > 1 ? [...new Set(found.version)].join(' ') : found.version.join(),
    notes,
    aliases: artist?.asides.map(({ text }) => text) ?? [],
    isOrderSure,
    channel,
  };
}

function sortPieces(title: string, channel: Channel): Findings {
  const found: Findings = { names: [], featured: [], producers: [], version: [], notes: [] };
  const { names } = found;
  const hashtags = title.includes(' #') ? HASHTAGS.exec(title) : null;
  if (hashtags) found.notes.push(hashtags[0].trim());
  const pieces = splitTitle(hashtags ? title.slice(0, hashtags.index) : title);
  for (const piece of pieces) {
    const last = names[names.length - 1];
    const isAside = piece.kind === 'round' || piece.kind === 'square';
    const hasRoom = names.length < (channel.isTopic ? 1 : 2);
    if (piece.kind === 'venue' && last) {
      found.version.push('live', ...plainWords(piece.text).split(' '));
    } else if (hasRoom && (piece.kind === 'plain' || piece.kind === 'quoted')) {
      addName(piece, found, channel);
    } else if (hasRoom && isCreditAfterLabel(piece, pieces, channel)) {
      addName({ ...piece, kind: 'plain' }, found, channel);
    } else {
      const text = readAside(piece, found);
      if (!text) continue;
      if (last && (isAside || piece.kind === 'rest')) last.asides.push({ text, kind: piece.kind });
      else if (isAside && !namesChannel(text, channel)) found.notes.push(text);
      else names.push({ text, kind: piece.kind, asides: [] });
    }
  }
  return found;
}

/** In "Song (Official Video) Artist | Film", the label stands where a separator would. */
function isCreditAfterLabel(piece: Piece, pieces: Piece[], channel: Channel): boolean {
  if (piece !== pieces[2] || piece.kind !== 'rest' || mayBeRemark(piece.text)) return false;
  const isLabel = readRemark(pieces[1]?.text ?? '').kind === 'label';
  return isLabel && (pieces.length > 3 || namesChannel(piece.text, channel));
}

/** Records what a remark says, and returns whatever is left of it. */
function readAside({ text, kind }: Piece, found: Findings): string {
  const remark = readRemark(text);
  if (remark.kind === 'label') return '';
  if (remark.kind === 'version') {
    found.version.push(...remark.words);
    return '';
  }
  return withoutCredits(kind === 'round' ? text.replace(/^with\.? /i, 'feat. ') : text, found);
}

function addName(piece: Piece, found: Findings, channel: Channel): void {
  let { text } = piece;
  if (piece.kind === 'plain' && !channel.isTopic) {
    if (isRemark(text, found.names[0], channel)) {
      readAside(piece, found);
      return;
    }
    const tail = TRAILING_VERSION.exec(text);
    if (tail) {
      readAside({ text: text.slice(tail.index), kind: 'rest' }, found);
      text = text.slice(0, tail.index);
    }
    text = withoutTrailingLabel(text);
  }
  text = withoutCredits(text, found);
  if (text) found.names.push({ text, kind: piece.kind, asides: [] });
}

/** Whether text that stands where a name would is a label or a version instead. */
function isRemark(text: string, previous: Name | undefined, channel: Channel): boolean {
  const followsSong = previous?.kind === 'quoted';
  if (!followsSong && !mayBeRemark(text)) return false;
  const { kind, isStock } = readRemark(text);
  if (followsSong) return isStock || kind === 'version';
  if (!isStock || keyOf(text) === channelKey(channel)) return false;
  if (!previous || text.includes(' ') || PLAIN_VERSION.test(text)) return true;
  // After the artist comes the song, even one called "Video" or "Stage".
  return kind === 'label' && (previous.asides.length > 0 || !namesChannel(previous.text, channel));
}

function withoutCredits(text: string, found: Findings): string {
  const credit = CREDIT.exec(text);
  if (!credit) return text;
  const names = withoutCredits(text.slice(credit.index + credit[0].length), found);
  if (credit[1]) found.featured.push(...splitNames(withoutTrailingLabel(names)));
  else found.producers.push(names);
  return text.slice(0, credit.index).trim();
}
