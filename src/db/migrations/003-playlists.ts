const LENGTH_OF = (item: 'new' | 'old'): string => `coalesce((
  SELECT duration_sec FROM videos WHERE user_id = ${item}.user_id AND video_id = ${item}.video_id
), 0)`;

const count = (item: 'new' | 'old', sign: '+' | '-'): string => `
  UPDATE playlist_totals
  SET item_count = item_count ${sign} 1, duration_sec = duration_sec ${sign} ${LENGTH_OF(item)}
  WHERE playlist_id = ${item}.playlist_id;`;

// Only triggers write playlist_totals. It goes with its playlist, and no backup needs it.
export const playlists = `
CREATE TABLE playlist_totals (
  playlist_id TEXT PRIMARY KEY REFERENCES playlists ON DELETE CASCADE,
  item_count INTEGER NOT NULL,
  duration_sec INTEGER NOT NULL
) STRICT, WITHOUT ROWID;

INSERT INTO playlist_totals
SELECT playlists.id, count(playlist_items.id), coalesce(sum(videos.duration_sec), 0)
FROM playlists
LEFT JOIN playlist_items ON playlist_items.playlist_id = playlists.id
LEFT JOIN videos
  ON videos.user_id = playlist_items.user_id AND videos.video_id = playlist_items.video_id
GROUP BY playlists.id;

CREATE TRIGGER totals_of_new_playlist AFTER INSERT ON playlists BEGIN
  INSERT INTO playlist_totals VALUES (new.id, 0, 0);
END;

CREATE TRIGGER totals_of_added_item AFTER INSERT ON playlist_items BEGIN
  ${count('new', '+')}
END;

CREATE TRIGGER totals_of_removed_item AFTER DELETE ON playlist_items BEGIN
  ${count('old', '-')}
END;

CREATE TRIGGER totals_of_changed_item AFTER UPDATE OF playlist_id, video_id ON playlist_items BEGIN
  ${count('old', '-')}
  ${count('new', '+')}
END;

CREATE TRIGGER totals_of_changed_length AFTER UPDATE OF duration_sec ON videos
WHEN old.duration_sec IS NOT new.duration_sec BEGIN
  UPDATE playlist_totals
  SET duration_sec = duration_sec
    + uses.times * (coalesce(new.duration_sec, 0) - coalesce(old.duration_sec, 0))
  FROM (
    SELECT playlist_id, count(*) AS times FROM playlist_items
    WHERE user_id = new.user_id AND video_id = new.video_id GROUP BY +playlist_id
  ) AS uses
  WHERE playlist_totals.playlist_id = uses.playlist_id;
END;

CREATE INDEX favorites_in_order ON favorites (user_id, added_at DESC);
`;
