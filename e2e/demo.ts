import { announce } from '../server/listen';
import { startAuthEmulator } from './auth-emulator';
import { createStandIns } from './stand-ins';

void startAuthEmulator().then(({ handler }) => {
  const standIns = createStandIns();
  standIns.use(handler);
  // Browsers store data by address. A new port each run keeps the demo away from a real library.
  return announce(0, { webRoot: 'dist/stand-in', upstream: standIns.fetch });
});
