import type { Generated } from 'kysely';
import type { UnplayableReason } from '@/domain/failure';
import type { VideoKind } from '@/domain/video';

/** kysely-expo would store a boolean as text, so flags are numbers. */
export type Flag = 0 | 1;

/** Times are milliseconds since 1970. Every row belongs to a user, and goes when the user goes. */
export interface Schema {
  users: {
    id: string;
    firebase_uid: string | null;
    is_guest: Flag;
    email: string | null;
    is_active: Flag;
    created_at: number;
  };
  settings: { user_id: string; key: string; value: string };
  videos: {
    user_id: string;
    video_id: string;
    title: string;
    /** Separated by spaces, the uploader first. */
    creator_ids: string;
    creator_name: string;
    duration_sec: number | null;
    thumbnail_url: string | null;
    kind: VideoKind;
    is_live: Flag;
    /** Title and creator, folded. */
    search_text: string;
    unplayable: UnplayableReason | null;
    /** When a catalogue last gave these details. Null for details that came from a file. */
    fetched_at: number | null;
  };
  creators: { user_id: string; creator_id: string; name: string; avatar_url: string | null };
  follows: { user_id: string; creator_id: string; followed_at: number };
  bans: { user_id: string; creator_id: string; banned_at: number };
  creator_speeds: { user_id: string; creator_id: string; speed: number };
  folders: { id: string; user_id: string; name: string; created_at: number };
  playlists: {
    id: string;
    user_id: string;
    folder_id: string | null;
    name: string;
    created_at: number;
    updated_at: number;
  };
  playlist_items: {
    id: Generated<number>;
    user_id: string;
    playlist_id: string;
    video_id: string;
    /** Sparse, so that a move writes one row. */
    position: number;
    added_at: number;
  };
  search_entries: {
    id: string;
    user_id: string;
    query: string;
    /** The query in lower case, which is unique for a user. */
    query_key: string;
    pinned: Flag;
    last_used_at: number;
  };
  favorites: { user_id: string; video_id: string; added_at: number };
  bookmarks: {
    id: string;
    user_id: string;
    video_id: string;
    position_sec: number;
    note: string;
    updated_at: number;
  };
}

export type TableName = keyof Schema;
