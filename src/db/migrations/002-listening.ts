export const listening = `
-- No key to videos: its index would double the cost of saving a long queue.
CREATE TABLE queue_items (
  user_id TEXT NOT NULL REFERENCES users ON DELETE CASCADE,
  position INTEGER NOT NULL,
  video_id TEXT NOT NULL,
  origin TEXT NOT NULL,
  unshuffled_position INTEGER,
  source_playlist_id TEXT,
  PRIMARY KEY (user_id, position)
) STRICT, WITHOUT ROWID;

CREATE TABLE queue_state (
  user_id TEXT PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  current_position INTEGER,
  position_sec REAL NOT NULL,
  is_shuffled INTEGER NOT NULL,
  repeat_mode TEXT NOT NULL,
  updated_at INTEGER NOT NULL
) STRICT, WITHOUT ROWID;

CREATE TABLE resume_positions (
  user_id TEXT NOT NULL REFERENCES users ON DELETE CASCADE,
  video_id TEXT NOT NULL,
  position_sec INTEGER NOT NULL,
  is_finished INTEGER NOT NULL,
  updated_at INTEGER NOT NULL,
  PRIMARY KEY (user_id, video_id),
  FOREIGN KEY (user_id, video_id) REFERENCES videos ON DELETE CASCADE
) STRICT, WITHOUT ROWID;

CREATE TABLE sponsor_segments (
  user_id TEXT NOT NULL REFERENCES users ON DELETE CASCADE,
  video_id TEXT NOT NULL,
  segments TEXT NOT NULL,
  fetched_at INTEGER NOT NULL,
  PRIMARY KEY (user_id, video_id)
) STRICT, WITHOUT ROWID;
`;
