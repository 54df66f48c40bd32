export { ban, unban } from './actions';
