import * as v from 'valibot';
import { Failure, type FailureKind } from '@/domain/failure';
import type { Clock } from '@/domain/time';
import { keyOf } from '@/domain/title-names';
import type { Track } from '@/domain/track';
import type { Http } from '../http/http';

export interface DeezerTrack extends Track {
  coverUrl: string | null;
}

const Artist = v.object({ id: v.number(), name: v.string(), nb_fan: v.optional(v.number(), 0) });
export type DeezerArtist = v.InferOutput<typeof Artist>;

const TrackRow = v.pipe(
  v.object({
    title: v.pipe(v.string(), v.nonEmpty()),
    duration: v.nullish(v.number()),
    artist: v.object({ name: v.pipe(v.string(), v.nonEmpty()) }),
    album: v.nullish(v.object({ cover_medium: v.nullish(v.string()) })),
  }),
  v.transform((row): DeezerTrack => ({
    title: row.title,
    artist: row.artist.name,
    durationSec: row.duration || null,
    coverUrl: row.album?.cover_medium || null,
  })),
);

/** Deezer reports its errors with status 200. */
const Reply = v.union([
  v.object({ error: v.object({ code: v.optional(v.number(), 0) }) }),
  v.object({ data: v.array(v.unknown()) }),
]);
const NO_DATA = 800;
const FAILURES: Record<number, FailureKind> = { 4: 'throttled', 700: 'throttled' };
const REPLY_LASTS_MS = 3600_000;

/** Deezer's public API, which needs no key. Replies are kept for an hour, and failures are not. */
export class Deezer {
  private readonly http: Http;
  private readonly clock: Clock;
  private readonly replies = new Map<string, { at: number; rows: Promise<unknown[]> }>();

  constructor(http: Http, clock: Clock) {
    this.http = http;
    this.clock = clock;
  }

  chart(): Promise<DeezerTrack[]> {
    return this.list('chart/0/tracks?limit=50', TrackRow);
  }

  /** The best-known artist of exactly this name. The search itself offers any that is alike. */
  async findArtist(name: string): Promise<DeezerArtist | undefined> {
    const artists = await this.list(`search/artist?q=${encodeURIComponent(name)}`, Artist);
    return artists
      .filter((artist) => keyOf(artist.name) === keyOf(name))
      .sort((a, b) => b.nb_fan - a.nb_fan)[0];
  }

  topTracks({ id }: DeezerArtist): Promise<DeezerTrack[]> {
    return this.list(`artist/${id}/top?limit=15`, TrackRow);
  }

  relatedArtists({ id }: DeezerArtist): Promise<DeezerArtist[]> {
    return this.list(`artist/${id}/related`, Artist);
  }

  /** A mix of the artist and others like them. */
  radio({ id }: DeezerArtist): Promise<DeezerTrack[]> {
    return this.list(`artist/${id}/radio`, TrackRow);
  }

  private list<Row>(path: string, schema: v.GenericSchema<unknown, Row>): Promise<Row[]> {
    const now = this.clock();
    for (const [known, { at }] of this.replies)
      if (now - at > REPLY_LASTS_MS) this.replies.delete(known);
    let reply = this.replies.get(path);
    if (!reply) {
      reply = { at: now, rows: this.fetchRows(path).then((rows) => readRows(rows, schema)) };
      this.replies.set(path, reply);
      reply.rows.catch(() => this.replies.delete(path));
    }
    return reply.rows as Promise<Row[]>;
  }

  private async fetchRows(path: string): Promise<unknown[]> {
    const reply = await this.http
      .json(`https://api.deezer.com/${path}`, Reply)
      .catch((error: Failure) => {
        // The message for a refusal names YouTube.
        throw error.kind === 'refused' ? new Failure('server') : error;
      });
    if ('data' in reply) return reply.data;
    if (reply.error.code === NO_DATA) return [];
    throw new Failure(FAILURES[reply.error.code] ?? 'server');
  }
}

function readRows<Row>(rows: unknown[], schema: v.GenericSchema<unknown, Row>): Row[] {
  const readable = rows.flatMap((row) => {
    const result = v.safeParse(schema, row);
    return result.success ? [result.output] : [];
  });
  if (rows.length > 0 && readable.length === 0) throw new Failure('unreadable');
  return readable;
}
