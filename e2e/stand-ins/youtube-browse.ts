import { HttpResponse } from 'msw';
import {
  ALBUM_PAGE_ID,
  ALL_CREATORS,
  ALL_VIDEOS,
  findPlaylist,
  handleOf,
  mixOf,
  PLAYLISTS,
  uploadsOf,
  type StandInCreator,
  type StandInPlaylist,
  type StandInVideo,
} from './catalogue';
import { innertube, PAGE_SIZE, type InnertubeBody } from './youtube';
import {
  albumPageReply,
  alertReply,
  channelReply,
  gridRows,
  mixReply,
  nextPageReply,
  playlistReply,
  videoLockup,
} from './youtube-browse-replies';
import { channelLink } from './youtube-replies';

const notFound = () => new HttpResponse(null, { status: 404 });

/** The list that a request is for, and how far into it. */
function placeOf({ browseId = '', continuation }: InnertubeBody): [id: string, start: number] {
  return continuation ? JSON.parse(continuation) : [browseId, 0];
}

function pageOf(body: InnertubeBody, videos: StandInVideo[], size: number) {
  const [id, start] = placeOf(body);
  const token = start + size < videos.length ? JSON.stringify([id, start + size]) : undefined;
  return { shown: videos.slice(start, start + size), token };
}

function answerChannel(body: InnertubeBody, creator: StandInCreator, videos: StandInVideo[]) {
  const { shown, token } = pageOf(body, videos, 30);
  const rows = gridRows(shown);
  return body.continuation ? nextPageReply(rows, token) : channelReply(creator, rows, token);
}

function answerPlaylist(body: InnertubeBody, { title, videos }: StandInPlaylist, size: number) {
  const { shown, token } = pageOf(
    body,
    videos.filter(({ refusal }) => !refusal),
    size,
  );
  const rows = shown.map((video) => videoLockup(video));
  return body.continuation ? nextPageReply(rows, token) : playlistReply(title, rows, token);
}

/** For `standIns.use`: a creator with these videos, newest first. */
export function serveCreator(creator: StandInCreator, videos: StandInVideo[]) {
  return innertube('browse', (body) =>
    placeOf(body)[0] === creator.id ? answerChannel(body, creator, videos) : undefined,
  );
}

/** For `standIns.use`: a playlist, in pages of YouTube's own size. */
export function servePlaylist(playlist: StandInPlaylist) {
  return innertube('browse', (body) =>
    placeOf(body)[0] === `VL${playlist.id}` ? answerPlaylist(body, playlist, 100) : undefined,
  );
}

export function youtubeBrowseHandlers() {
  return [
    innertube('browse', (body) => {
      const [id] = placeOf(body);
      if (id === ALBUM_PAGE_ID) return albumPageReply(PLAYLISTS.album);
      if (!id.startsWith('UC')) {
        const playlist = findPlaylist(id.replace(/^VL/, ''));
        return playlist ? answerPlaylist(body, playlist, PAGE_SIZE) : notFound();
      }
      const creator = ALL_CREATORS.find((each) => each.id === id);
      if (!creator) return alertReply('This channel does not exist.');
      if (creator.name.endsWith(' - Topic')) return channelReply(creator, null);
      return answerChannel(body, creator, uploadsOf(id));
    }),
    innertube('next', ({ videoId }) => {
      const seed = ALL_VIDEOS.find(({ id }) => id === videoId);
      return mixReply(seed ? mixOf(seed) : []);
    }),
    innertube('navigation/resolve_url', ({ url = '' }) => {
      const name = url.toLowerCase().replace(/.*[/@]/, '');
      const creator = ALL_CREATORS.find((each) => handleOf(each) === `@${name}`);
      return creator ? { endpoint: channelLink(creator) } : notFound();
    }),
  ];
}
