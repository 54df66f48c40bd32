export { chooseCreatorSpeed } from './creator-speed';
