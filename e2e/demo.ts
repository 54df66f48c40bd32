import { announce } from '../server/listen';
import { createStandIns } from './stand-ins';

// Browsers store data by address. A new port each run keeps the demo away from a real library.
void announce(0, { webRoot: 'dist/stand-in', upstream: createStandIns().fetch });
