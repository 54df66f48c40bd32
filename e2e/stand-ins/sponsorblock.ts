import { createHash } from 'node:crypto';
import { http, HttpResponse } from 'msw';
import { VIDEOS } from './catalogue';

export const SEGMENTS_URL = 'https://sponsor.ajay.app/api/skipSegments/:prefix';

type Submission = [startSec: number, endSec: number, category: string];

const SUBMITTED: Record<string, Submission[]> = {
  [VIDEOS.sponsored.id]: [
    [30, 60, 'sponsor'],
    [150, 165, 'selfpromo'],
    [228, 240, 'outro'],
  ],
};

const hashOf = (videoId: string) => createHash('sha256').update(videoId).digest('hex');

/** SponsorBlock's look-up by hash prefix, over the given submissions for each video id. */
export function segmentsHandler(submitted: Record<string, Submission[]>) {
  return http.get(SEGMENTS_URL, ({ request, params }) => {
    const prefix = String(params.prefix);
    const asked = new URL(request.url).searchParams.get('categories');
    const categories: string[] = JSON.parse(asked ?? '["sponsor"]');
    if (!/^[\da-f]{3,32}$/.test(prefix) || categories.length === 0)
      return new HttpResponse('Bad request', { status: 400 });

    const videos = Object.entries(submitted)
      .filter(([videoID]) => hashOf(videoID).startsWith(prefix))
      .map(([videoID, submissions]) => ({
        videoID,
        segments: submissions
          .filter(([, , category]) => categories.includes(category))
          .map(([start, end, category]) => ({
            segment: [start, end],
            category,
            actionType: 'skip',
            UUID: hashOf(`${videoID} ${start}`),
            videoDuration: 0,
            locked: 0,
            votes: 0,
            description: '',
          })),
      }))
      .filter(({ segments }) => segments.length > 0);
    return HttpResponse.json(videos, { status: videos.length > 0 ? 200 : 404 });
  });
}

export function sponsorblockHandlers() {
  return [segmentsHandler(SUBMITTED)];
}
