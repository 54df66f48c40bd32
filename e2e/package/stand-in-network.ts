import { createStandIns } from '../stand-ins';

// Loaded before the installed command, so that its relay can reach nothing but the stand-ins.
globalThis.fetch = createStandIns().fetch;
