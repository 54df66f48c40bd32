import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';
import * as v from 'valibot';
import { SEGMENT_CATEGORIES, type Segment } from '@/domain/segments';
import { parseReply, successText, type Http } from '@/services/http/http';

const TIMEOUT_MS = 5000;
/** One in 65,536 of all videos shares a prefix of this length. */
const PREFIX_LENGTH = 4;

const replySchema = v.array(v.object({ videoID: v.string(), segments: v.array(v.unknown()) }));

const seconds = v.pipe(v.number(), v.minValue(0));
const segmentSchema = v.object({
  segment: v.pipe(
    v.tuple([seconds, seconds]),
    v.check(([start, end]) => start < end),
  ),
  category: v.picklist(SEGMENT_CATEGORIES),
  actionType: v.optional(v.literal('skip')),
  videoDuration: v.nullish(seconds),
});

/** Asks by hash prefix and for every category, so the service learns neither video nor settings. */
export async function fetchSegments(http: Http, videoId: string): Promise<Segment[]> {
  const hash = await digestStringAsync(CryptoDigestAlgorithm.SHA256, videoId);
  const categories = encodeURIComponent(JSON.stringify(SEGMENT_CATEGORIES));
  const reply = await http.send(
    `https://sponsor.ajay.app/api/skipSegments/${hash.slice(0, PREFIX_LENGTH)}?categories=${categories}`,
    { timeoutMs: TIMEOUT_MS },
  );
  if (reply.status === 404) return [];
  const videos = parseReply(successText(reply), replySchema);
  const rows = videos.find(({ videoID }) => videoID === videoId)?.segments ?? [];
  return rows
    .filter((row) => v.is(segmentSchema, row))
    .map(({ segment: [startSec, endSec], category, videoDuration }) => ({
      startSec,
      endSec,
      category,
      videoDurationSec: videoDuration || null,
    }));
}
