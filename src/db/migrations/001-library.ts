export const library = `
CREATE TABLE users (
  id TEXT PRIMARY KEY,
  firebase_uid TEXT UNIQUE,
  is_guest INTEGER NOT NULL,
  email TEXT,
  is_active INTEGER NOT NULL,
  created_at INTEGER NOT NULL
) STRICT;
CREATE UNIQUE INDEX users_one_active ON users (is_active) WHERE is_active = 1;

CREATE TABLE settings (
  user_id TEXT NOT NULL REFERENCES users ON DELETE CASCADE,
  key TEXT NOT NULL,
  value TEXT NOT NULL,
  PRIMARY KEY (user_id, key)
) STRICT, WITHOUT ROWID;

CREATE TABLE videos (
  user_id TEXT NOT NULL REFERENCES users ON DELETE CASCADE,
  video_id TEXT NOT NULL,
  title TEXT NOT NULL,
  creator_ids TEXT NOT NULL,
  creator_name TEXT NOT NULL,
  duration_sec INTEGER,
  thumbnail_url TEXT,
  kind TEXT NOT NULL CHECK (kind = 'song' OR kind = 'video' OR kind = 'longform'),
  is_live INTEGER NOT NULL,
  search_text TEXT NOT NULL,
  unplayable TEXT,
  fetched_at INTEGER,
  PRIMARY KEY (user_id, video_id)
) STRICT;

CREATE TABLE creators (
  user_id TEXT NOT NULL REFERENCES users ON DELETE CASCADE,
  creator_id TEXT NOT NULL,
  name TEXT NOT NULL,
  avatar_url TEXT,
  PRIMARY KEY (user_id, creator_id)
) STRICT, WITHOUT ROWID;

CREATE TABLE follows (
  user_id TEXT NOT NULL REFERENCES users ON DELETE CASCADE,
  creator_id TEXT NOT NULL,
  followed_at INTEGER NOT NULL,
  PRIMARY KEY (user_id, creator_id),
  FOREIGN KEY (user_id, creator_id) REFERENCES creators
) STRICT, WITHOUT ROWID;

CREATE TABLE bans (
  user_id TEXT NOT NULL REFERENCES users ON DELETE CASCADE,
  creator_id TEXT NOT NULL,
  banned_at INTEGER NOT NULL,
  PRIMARY KEY (user_id, creator_id),
  FOREIGN KEY (user_id, creator_id) REFERENCES creators
) STRICT, WITHOUT ROWID;

CREATE TABLE creator_speeds (
  user_id TEXT NOT NULL REFERENCES users ON DELETE CASCADE,
  creator_id TEXT NOT NULL,
  speed REAL NOT NULL CHECK (speed BETWEEN 0.25 AND 3.0),
  PRIMARY KEY (user_id, creator_id),
  FOREIGN KEY (user_id, creator_id) REFERENCES creators
) STRICT, WITHOUT ROWID;

CREATE TABLE folders (
  id TEXT PRIMARY KEY,
  user_id TEXT NOT NULL REFERENCES users ON DELETE CASCADE,
  name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 60),
  created_at INTEGER NOT NULL
) STRICT;

CREATE TABLE playlists (
  id TEXT PRIMARY KEY,
  user_id TEXT NOT NULL REFERENCES users ON DELETE CASCADE,
  folder_id TEXT REFERENCES folders ON DELETE SET NULL,
  name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 80),
  created_at INTEGER NOT NULL,
  updated_at INTEGER NOT NULL
) STRICT;

CREATE TABLE playlist_items (
  id INTEGER PRIMARY KEY AUTOINCREMENT,
  user_id TEXT NOT NULL REFERENCES users ON DELETE CASCADE,
  playlist_id TEXT NOT NULL REFERENCES playlists ON DELETE CASCADE,
  video_id TEXT NOT NULL,
  position INTEGER NOT NULL,
  added_at INTEGER NOT NULL,
  FOREIGN KEY (user_id, video_id) REFERENCES videos
) STRICT;
CREATE INDEX playlist_items_in_order ON playlist_items (playlist_id, position);
CREATE INDEX playlist_items_by_video ON playlist_items (user_id, video_id);

CREATE TABLE search_entries (
  id TEXT PRIMARY KEY,
  user_id TEXT NOT NULL REFERENCES users ON DELETE CASCADE,
  query TEXT NOT NULL,
  query_key TEXT NOT NULL,
  pinned INTEGER NOT NULL,
  last_used_at INTEGER NOT NULL,
  UNIQUE (user_id, query_key)
) STRICT;

CREATE TABLE favorites (
  user_id TEXT NOT NULL REFERENCES users ON DELETE CASCADE,
  video_id TEXT NOT NULL,
  added_at INTEGER NOT NULL,
  PRIMARY KEY (user_id, video_id),
  FOREIGN KEY (user_id, video_id) REFERENCES videos
) STRICT, WITHOUT ROWID;

CREATE TABLE bookmarks (
  id TEXT PRIMARY KEY,
  user_id TEXT NOT NULL REFERENCES users ON DELETE CASCADE,
  video_id TEXT NOT NULL,
  position_sec INTEGER NOT NULL,
  note TEXT NOT NULL CHECK (length(note) <= 200),
  updated_at INTEGER NOT NULL,
  UNIQUE (user_id, video_id),
  FOREIGN KEY (user_id, video_id) REFERENCES videos
) STRICT;
`;
