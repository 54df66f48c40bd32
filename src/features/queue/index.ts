export { playList, queueList } from './actions';
