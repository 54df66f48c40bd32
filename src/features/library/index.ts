export { addToPlaylist, saveAsPlaylist } from './add-to-playlist';
export { removeFromFavorites } from './favorite-commands';
export { FavoritesScreen } from './FavoritesScreen';
