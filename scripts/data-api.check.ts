import type { youtube_v3 as Api } from '@googleapis/youtube';
import type { GenericSchema, InferInput } from 'valibot';
import type * as Read from '@/services/youtube-api/resources';
import type * as StandIn from '@e2e/stand-ins/data-api-replies';

// Nothing runs this file. The type check fails on it if the app reads a field that Google's
// client does not declare, or if the stand-in's replies are not of Google's types.

/** Every field at every depth, each present. */
type Complete<Value> = Value extends object
  ? { [Field in keyof Value]-?: Complete<NonNullable<Value[Field]>> }
  : Value;

type Declares<Googles extends Ours, Ours> = [Googles, Ours];
type Reads<Schema extends GenericSchema> = Complete<InferInput<Schema>>;

export type Checks = [
  Declares<Complete<Api.Schema$SearchResult>, Reads<typeof Read.SearchResult>>,
  Declares<Complete<Api.Schema$Video>, Reads<typeof Read.VideoResource>>,
  Declares<Complete<Api.Schema$Channel>, Reads<typeof Read.ChannelResource>>,
  Declares<Complete<Api.Schema$Playlist>, Reads<typeof Read.PlaylistResource>>,
  Declares<Complete<Api.Schema$PlaylistItem>, Reads<typeof Read.PlaylistItemResource>>,
  Declares<ReturnType<typeof StandIn.listResponse<Api.Schema$Video>>, Api.Schema$VideoListResponse>,
];
