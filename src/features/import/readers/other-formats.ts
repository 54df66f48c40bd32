export { readNewPipeDatabase } from './newpipe-database';
export { readText } from './read-text';
export { readZip } from './zip';
