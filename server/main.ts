import { announce } from './listen';

// The library is stored under the page's address, so the port stays the same from run to run.
void announce(8080, { webRoot: 'dist/web', upstream: fetch });
