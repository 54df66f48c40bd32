import { Parser } from 'm3u8-parser';
import { manifestEntryUrl } from '@/services/http/relay-protocol';

interface Wanted {
  quality: 'high' | 'low';
  /** The video's original language, where it has dubs. */
  language: string | null;
}

interface Rendition {
  uri?: string;
  language?: string;
  default?: boolean;
}

/** The address of the sound alone in an HLS master playlist, or null where it names none. */
export function audioRendition(master: string, masterUrl: string, wanted: Wanted): string | null {
  const parser = new Parser();
  try {
    parser.push(master);
    parser.end();
  } catch {
    // The parser throws on a line that was cut short.
    return null;
  }
  const { playlists = [], mediaGroups } = parser.manifest;

  // Audio groups state no bit rate, but the better ones go with the better pictures.
  const variants = playlists
    .map(({ attributes }) => attributes as { AUDIO?: string; BANDWIDTH?: number })
    .filter((variant) => variant.AUDIO)
    .sort((a, b) => (a.BANDWIDTH ?? 0) - (b.BANDWIDTH ?? 0));
  const groupId = variants.at(wanted.quality === 'high' ? -1 : 0)?.AUDIO ?? '';
  const groups = (mediaGroups?.AUDIO ?? {}) as Record<string, Record<string, Rendition>>;
  const renditions = Object.entries(groups[groupId] ?? {});

  const chosen =
    renditions.find(([name]) => /original/i.test(name)) ??
    renditions.find(([, rendition]) => rendition.language === wanted.language) ??
    renditions.find(([, rendition]) => rendition.default) ??
    renditions[0];
  const uri = chosen?.[1].uri;
  return uri ? manifestEntryUrl(uri, masterUrl) : null;
}
