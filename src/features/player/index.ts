export { MiniPlayer } from './MiniPlayer';
export { PlayerTool } from './PlayerTool';
export { SEGMENT_COLORS } from './segment-colors';
export { RepeatKey, ShuffleKey } from './Transport';
