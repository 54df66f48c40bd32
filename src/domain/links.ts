import { isCreatorId, isVideoId } from './video';

export type Link =
  | { kind: 'video'; videoId: string; startSec?: number; playlistId?: string }
  | { kind: 'playlist'; playlistId: string }
  /** `handle` is the path that names the creator: `@name`, `c/name` or `user/name`. */
  | { kind: 'creator'; creatorId?: string; handle?: string };

/** Apps share a link inside a sentence, and people paste one without its scheme. */
const ADDRESS =
  /(?:^|[\s<("'“])(?:https?:\/\/)?(?:(?:www|m|music)\.)?(youtu\.be|youtube(?:-nocookie)?\.com)(\/[^\s<>"”]*)/i;

const VIDEO_FOLDERS = ['shorts', 'live', 'embed', 'v', 'e', 'watch'];

/** The first YouTube link in the text, in any usual form. */
export function parseLink(text: string): Link | null {
  const [, host, rest] = ADDRESS.exec(text) ?? [];
  if (!host || !rest) return null;
  // A time can follow either ? or #.
  const [path = '', ...queries] = rest.replace(/[.,;:!?)'\]]{1,8}$/, '').split(/[?#]/);
  const params = new URLSearchParams(queries.join('&').replaceAll('&amp;', '&'));
  const [, folder = '', name = ''] = path.split('/');

  const list = folder === 'browse' ? name.replace(/^VL/, '') : (params.get('list') ?? '');
  const playlistId = isPlaylistId(list) ? list : undefined;
  const videoId =
    host.toLowerCase() === 'youtu.be'
      ? folder
      : VIDEO_FOLDERS.includes(folder) && name !== 'videoseries'
        ? name || params.get('v')
        : null;

  if (videoId && isVideoId(videoId)) {
    const startSec = parseStart(params.get('t') ?? params.get('start') ?? '');
    return {
      kind: 'video',
      videoId,
      ...(startSec && { startSec }),
      ...(playlistId && { playlistId }),
    };
  }
  return playlistId ? { kind: 'playlist', playlistId } : creatorLink(folder, name);
}

function creatorLink(folder: string, name: string): Link | null {
  if ((folder === 'channel' || folder === 'browse') && isCreatorId(name))
    return { kind: 'creator', creatorId: name };
  const path = folder === 'c' || folder === 'user' ? `${folder}/${name}` : folder;
  try {
    const handle = decodeURIComponent(path);
    return /^(@|c\/|user\/)[^\s/?#&@\\]{1,100}$/.test(handle) ? { kind: 'creator', handle } : null;
  } catch {
    return null;
  }
}

/** Lists that anyone can open. A mix (RD…) is made for each listener, unless it is a curated one. */
export function isPlaylistId(text: string): boolean {
  return /^(PL|UU|FL|OLAK5uy_|RDCLAK5uy_|MPREb_)[\w-]{10,60}$/.test(text);
}

/** YouTube Music's page for an album, which stands for the album's playlist. */
export function isAlbumPageId(playlistId: string): boolean {
  return playlistId.startsWith('MPREb_');
}

/** "90", "90s", "1m30s" or "1h2m3s". Anything else is the start. */
function parseStart(text: string): number {
  const [, hours = 0, minutes = 0, seconds = 0] =
    /^(?:(\d{1,3})h)?(?:(\d{1,5})m)?(?:(\d{1,6})(?:\.\d+)?s?)?$/.exec(text) ?? [];
  return (Number(hours) * 60 + Number(minutes)) * 60 + Number(seconds);
}

export function videoLink(videoId: string): string {
  return `https://youtu.be/${videoId}`;
}
