#!/usr/bin/env node
import { fileURLToPath } from 'node:url';
import { announce } from './listen';

// Built into dist/, beside the web app. The library is stored under the page's address, so the
// port stays the same from run to run.
void announce(8080, { webRoot: fileURLToPath(new URL('web', import.meta.url)), upstream: fetch });
