export const discovery = `
CREATE TABLE track_matches (
  user_id TEXT NOT NULL REFERENCES users ON DELETE CASCADE,
  track_key TEXT NOT NULL,
  video_id TEXT,
  matched_at INTEGER NOT NULL,
  PRIMARY KEY (user_id, track_key)
) STRICT, WITHOUT ROWID;

CREATE TABLE distinct_videos (
  user_id TEXT NOT NULL REFERENCES users ON DELETE CASCADE,
  verdict_id TEXT NOT NULL,
  video_id TEXT NOT NULL,
  PRIMARY KEY (user_id, verdict_id, video_id)
) STRICT, WITHOUT ROWID;
`;
