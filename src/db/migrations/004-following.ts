// These hold their videos as JSON, so that thousands of passing videos stay out of the library.
export const following = `
CREATE TABLE feed_checks (
  user_id TEXT NOT NULL REFERENCES users ON DELETE CASCADE,
  creator_id TEXT NOT NULL,
  checked_at INTEGER NOT NULL,
  failure TEXT,
  PRIMARY KEY (user_id, creator_id)
) STRICT, WITHOUT ROWID;

CREATE TABLE feed_items (
  user_id TEXT NOT NULL REFERENCES users ON DELETE CASCADE,
  creator_id TEXT NOT NULL,
  video_id TEXT NOT NULL,
  published_at INTEGER NOT NULL,
  is_dated INTEGER NOT NULL,
  fetched_at INTEGER NOT NULL,
  video TEXT NOT NULL,
  PRIMARY KEY (user_id, creator_id, video_id)
) STRICT;
CREATE INDEX feed_items_by_date ON feed_items (user_id, published_at, video_id);

CREATE TABLE plays (
  user_id TEXT NOT NULL REFERENCES users ON DELETE CASCADE,
  video_id TEXT NOT NULL,
  played_at INTEGER NOT NULL,
  video TEXT,
  PRIMARY KEY (user_id, video_id)
) STRICT;
CREATE INDEX plays_by_date ON plays (user_id, played_at);

CREATE TABLE lyrics (
  user_id TEXT NOT NULL REFERENCES users ON DELETE CASCADE,
  video_id TEXT NOT NULL,
  fetched_at INTEGER NOT NULL,
  lyrics TEXT NOT NULL,
  PRIMARY KEY (user_id, video_id)
) STRICT;
`;
