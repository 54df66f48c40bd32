export { MiniPlayer } from './MiniPlayer';
export { PlayerTool } from './PlayerTool';
