import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';

export function fail(message) {
  console.error(message);
  process.exit(1);
}

export function onPath(program) {
  const name = process.platform === 'win32' ? `${program}.exe` : program;
  return (process.env.PATH ?? '')
    .split(path.delimiter)
    .map((folder) => path.join(folder, name))
    .find(existsSync);
}

export function prependToPath(folder) {
  process.env.PATH = path.resolve(folder) + path.delimiter + process.env.PATH;
}

/** Runs a program, and exits as it did if it fails. Set-up writes to stderr, to keep results clean. */
export function run(program, args, { env, cwd, isSetUp = false } = {}) {
  const { status } = spawnSync(program, args, {
    stdio: ['inherit', isSetUp ? 2 : 'inherit', 'inherit'],
    cwd,
    env: { ...process.env, ...env },
    // npm and its tools are batch files on Windows.
    shell: process.platform === 'win32',
  });
  if (status !== 0) process.exit(status ?? 1);
}
