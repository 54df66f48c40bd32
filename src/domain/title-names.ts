import { fold } from './text';

/**
 * Spaces, punctuation, symbols and emoji, as ranges. Babel would turn `\p{L}` into a class that is
 * many times slower on Hermes.
 */
const NOT_WORD =
  /(?:[ -/:-@[-`{-\xbf\xd7\xf7\t\n\u02b0-\u02ff\u060c\u061f\u0640\u0964\u2000-\u2bff\u3000-\u3004\u3008-\u3020\u30fb\ufe00-\ufe0f]|[\ud83c-\ud83e][\udc00-\udfff])+/g;
const BETWEEN_NAMES = /[,&+×、،]| (?:x|and|y|e|et|vs\.?|with|и|و) /i;
const CHANNEL_SUFFIX =
  /(?:\s*(?:vevo|off?icial|officiel|youtube|channel)|[ -]+(?:music|tv))+$|^official /gi;
/** Topic channels that hold the tracks of many artists. */
const SHARED_TOPIC = /^(?:release|various artists)$/i;
const TOPIC = ' - Topic';

export function wordsOf(text: string): string[] {
  const spaced = fold(text).replace(NOT_WORD, ' ').trim();
  return spaced ? spaced.split(' ') : [];
}

/** Equal for two spellings that differ only in case, accents, spacing or punctuation. */
export function keyOf(text: string): string {
  return fold(text).replace(NOT_WORD, '') || text.trim();
}

export function splitNames(credit: string): string[] {
  return credit
    .split(BETWEEN_NAMES)
    .map((name) => name.trim())
    .filter(Boolean);
}

/** Keys for a whole credit, each name in it, and each half of a name written in two scripts. */
export function nameKeys(credit: string): string[] {
  const keys = [keyOf(credit)];
  if (BETWEEN_NAMES.test(credit)) keys.push(...splitNames(credit).map(keyOf));
  return keys.flatMap(withEachScript).filter(Boolean);
}

export function withEachScript(key: string): string[] {
  const halves = /^([a-z\d]{3,})([^a-z\d]{2,})$|^([^a-z\d]{2,})([a-z\d]{3,})$/.exec(key);
  if (!halves || !/[a-z]/.test(key) || !/[\u0400-\uffff]/.test(key)) return [key];
  return [key, halves[1] ?? halves[3] ?? '', halves[2] ?? halves[4] ?? ''];
}

export interface Channel {
  /** The name without "- Topic", "VEVO" or "Official". Empty where it names no artist. */
  artist: string;
  key: string;
  isTopic: boolean;
}

export function readChannel(creatorName: string): Channel {
  const isTopic = creatorName.endsWith(TOPIC);
  const name = (isTopic ? creatorName.slice(0, -TOPIC.length) : creatorName).trim();
  let artist = isTopic ? name : name.replace(CHANNEL_SUFFIX, '').replace(/[ -]+$/, '') || name;
  if (isTopic && SHARED_TOPIC.test(name)) artist = '';
  else if (/vevo$/i.test(name)) artist = artist.replace(/([a-z])([A-Z])/g, '$1 $2');
  return { artist, key: keyOf(artist), isTopic };
}

/** Whether a credit names the channel's owner, allowing for extra words on either side. */
export function namesChannel(credit: string, { key: channel }: Channel): boolean {
  if (!channel) return false;
  const key = keyOf(credit);
  if (key === channel) return true;
  const isLongEnough = (part: string): boolean => part.length >= (part < '\u0400' ? 4 : 2);
  return (
    (isLongEnough(key) && channel.includes(key)) || (isLongEnough(channel) && key.includes(channel))
  );
}
