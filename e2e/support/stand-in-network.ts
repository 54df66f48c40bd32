import { build } from 'esbuild';

/** Node options under which a command's `fetch` reaches the stand-ins and nothing else. */
export async function standInNetwork(folder: string, { offline = false } = {}) {
  const outfile = `${folder}/stand-in-network.mjs`;
  const contents = `import { createStandIns } from './e2e/stand-ins';
    const standIns = Object.assign(createStandIns(), { offline: ${offline} });
    globalThis.fetch = (input, init) => standIns.fetch(new Request(input, init));`;
  await build({
    stdin: { contents, resolveDir: '.' },
    bundle: true,
    platform: 'node',
    format: 'esm',
    external: ['msw'],
    outfile,
  });
  return { NODE_OPTIONS: `--import "${outfile}"` };
}
