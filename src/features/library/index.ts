export { addToPlaylist, saveAsPlaylist } from './add-to-playlist';
