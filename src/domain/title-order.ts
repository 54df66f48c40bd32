import { channelKey, keyOf, namesChannel, type Channel } from './title-names';
import type { Piece } from './title-pieces';

/** A part that may be the artist or the song, with the brackets that follow it. */
export interface Name extends Piece {
  asides: Piece[];
}

interface Choice {
  artist?: Name;
  song?: Name;
  isOrderSure: boolean;
}

/** Tells the artist from the song. */
export function chooseNames(names: Name[], channel: Channel): Choice {
  const [first, second] = names;
  if (!first) return { isOrderSure: true };
  if (channel.isTopic) {
    const isCredit = second && keyOf(first.text) === channelKey(channel);
    return {
      artist: isCredit ? first : undefined,
      song: isCredit ? second : first,
      isOrderSure: true,
    };
  }
  if (!second) return splitLoneName(first, names, channel);
  if (second.kind === 'quoted') return { artist: first, song: second, isOrderSure: true };
  if (first.kind === 'quoted') return { artist: second, song: first, isOrderSure: true };
  if (namesChannel(first.text, channel)) return { artist: first, song: second, isOrderSure: true };
  if (namesChannel(second.text, channel)) return { artist: second, song: first, isOrderSure: true };
  return { artist: first, song: second, isOrderSure: false };
}

/** Titles with no separator: "Artist [Song]", "Artist Song" on the artist's channel, or "Song". */
function splitLoneName(name: Name, names: Name[], channel: Channel): Choice {
  const square = name.asides.find(({ kind }) => kind === 'square');
  if (square && namesChannel(name.text, channel)) {
    const after = name.asides.splice(name.asides.indexOf(square)).slice(1);
    const song = { ...square, asides: after };
    names.push(song);
    return { artist: name, song, isOrderSure: true };
  }
  const size = channel.artist.length;
  const isArtist = (text: string): boolean => text.toLowerCase() === channel.artist.toLowerCase();
  if (size > 2 && name.text.length > size + 1) {
    if (/[ :-]/.test(name.text.charAt(size)) && isArtist(name.text.slice(0, size))) {
      name.text = name.text.slice(size + 1).trim();
    } else if (isArtist(name.text.slice(-size))) {
      name.text = name.text.slice(0, -size).replace(/(?: by)?[ -]+$/i, '');
    }
  }
  return { song: name, isOrderSure: true };
}
