import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { gzipSync } from 'node:zlib';
import { run } from './shell.mjs';
import { filesIn, unlessFresh } from './stamps.mjs';

const INPUTS = [
  'src',
  'public',
  'assets',
  'config',
  'index.ts',
  'app.config.ts',
  'metro.config.js',
  'package-lock.json',
  '.env',
  '.env.local',
];

/** Exports the app, unless `folder` already holds a build of this source with these settings. */
export function exportApp(folder, platforms, env = {}) {
  const settings = Object.entries({ ...process.env, ...env })
    .filter(([name]) => name.startsWith('EXPO_PUBLIC_'))
    .sort();
  const files = INPUTS.flatMap(filesIn).filter((file) => !/\.test\.tsx?$/.test(file));
  unlessFresh(path.join(folder, '.built'), { files, settings }, () => {
    const targets = platforms.flatMap((platform) => ['--platform', platform]);
    run('expo', ['export', ...targets, '--output-dir', folder], { env, isSetUp: true });
    for (const file of filesIn(folder).filter((name) => /\.(js|css|wasm|ttf)$/.test(name))) {
      writeFileSync(`${file}.gz`, gzipSync(readFileSync(file)));
    }
  });
}

export function bundleForNode(entry, outfile, ...options) {
  const always = ['--bundle', '--platform=node', '--format=esm', '--log-level=warning'];
  run('esbuild', [entry, `--outfile=${outfile}`, ...always, ...options]);
}
