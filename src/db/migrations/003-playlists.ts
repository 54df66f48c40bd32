export const playlists = ``;
