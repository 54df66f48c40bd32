import { fold } from './text';

/**
 * Spaces, punctuation, symbols and emoji, as ranges. Babel would turn `\p{L}` into a class that is
 * many times slower on Hermes.
 */
const NOT_WORD =
  /(?:[ -/:-@[-`{-\xbf\xd7\xf7\t\n\u02b0-\u02ff\u060c\u061f\u0640\u0964\u2000-\u2bff\u3000-\u3004\u3008-\u3020\u30fb]|[\ufe00-\ufe0f]|[\ud83c-\ud83e][\udc00-\udfff])+/g;
const NOT_ASCII = /[^ -~]/;
const BETWEEN_NAMES = /[,&+×、،]| (?:x|and|y|e|et|vs\.?|with|[af]ka|и|و) /i;
const CHANNEL_SUFFIX = /(?:vevo|off?ici[ae]l|youtube|channel| music| tv)$/i;
/** Topic channels that hold the tracks of many artists. */
const SHARED_TOPIC = /^(?:release|various artists)$/i;
const TOPIC = ' - Topic';

/** Folded, with one space between words and nothing else. */
export function plainWords(text: string): string {
  return fold(text).replace(NOT_WORD, ' ').trim();
}

/** Equal for two spellings that differ only in case, accents, spacing or punctuation. */
export function keyOf(text: string): string {
  const key = NOT_ASCII.test(text)
    ? fold(text).replace(NOT_WORD, '')
    : text.toLowerCase().replace(/[^a-z\d]+/g, '');
  // A name may be all symbols.
  return key || text;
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
  if (!/[\u0400-\uffff]/.test(key) || !/[a-z]/.test(key)) return [key];
  const halves = /^([a-z\d]{3,})([^a-z\d]{2,})$|^([^a-z\d]{2,})([a-z\d]{3,})$/.exec(key);
  if (!halves) return [key];
  return [key, halves[1] ?? halves[3] ?? '', halves[2] ?? halves[4] ?? ''];
}

export interface Channel {
  /** The name without "- Topic", "VEVO" or "Official". Empty where it names no artist. */
  artist: string;
  /** Filled in at first use, since most titles can be read without it. */
  key?: string;
  isTopic: boolean;
}

export function readChannel(creatorName: string): Channel {
  const isTopic = creatorName.endsWith(TOPIC);
  const name = (isTopic ? creatorName.slice(0, -TOPIC.length) : creatorName).trim();
  if (!isTopic) return { artist: withoutSuffix(name), isTopic };
  return { artist: SHARED_TOPIC.test(name) ? '' : name, isTopic };
}

function withoutSuffix(name: string): string {
  const suffix = CHANNEL_SUFFIX.exec(name);
  if (!suffix?.index) return name;
  const rest = withoutSuffix(name.slice(0, suffix.index).replace(/[ -]+$/, ''));
  return /vevo/i.test(suffix[0]) ? rest.replace(/([a-z])([A-Z])/g, '$1 $2') : rest;
}

export function channelKey(channel: Channel): string {
  return (channel.key ??= keyOf(channel.artist));
}

const isLongEnough = (key: string): boolean => key.length >= (key < '\u0400' ? 4 : 2);

/** Whether a credit names the channel's owner, allowing for extra words on either side. */
export function namesChannel(credit: string, owner: Channel): boolean {
  if (!owner.artist) return false;
  if (credit === owner.artist || credit.startsWith(`${owner.artist}, `)) return true;
  const channel = channelKey(owner);
  const key = keyOf(credit);
  if (key === channel) return true;
  return (
    (isLongEnough(key) && channel.includes(key)) || (isLongEnough(channel) && key.includes(channel))
  );
}
