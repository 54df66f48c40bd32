export { tracksLike } from './artists';
export { matchTrack } from './match-track';
export { trackBans } from './queries';
