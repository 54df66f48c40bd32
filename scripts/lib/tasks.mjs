import { exportApp } from './build.mjs';
import { requireBrowser, requireFfmpeg } from './setup.mjs';
import { run } from './shell.mjs';

/** The production build that the demo and the journeys serve. */
function buildForStandIns() {
  requireFfmpeg();
  exportApp('dist/stand-in', ['web']);
}

export const tasks = {
  start() {
    exportApp('dist/web', ['web']);
    run('tsx', ['server/main.ts']);
  },
  demo() {
    buildForStandIns();
    run('tsx', ['e2e/demo.ts']);
  },
  lint() {
    run('prettier', ['--check', '--cache', '--log-level', 'warn', '.']);
    run('eslint', ['--cache', '--cache-location', '.cache/eslint', '--max-warnings', '0', '.']);
    run('tsc', ['--noEmit']);
  },
  unit(args) {
    run('jest', args);
  },
  journeys(args) {
    requireBrowser();
    buildForStandIns();
    run('playwright', ['test', ...args]);
  },
  test() {
    tasks.lint();
    tasks.unit([]);
    tasks.journeys([]);
  },
  'bundle-phones'() {
    exportApp('dist/phones', ['android', 'ios']);
  },
  inspect(args) {
    run('tsx', ['scripts/inspect.ts', ...args]);
  },
};
