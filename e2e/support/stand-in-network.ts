import { build } from 'esbuild';

/** Node options under which a command's `fetch` reaches the stand-ins and nothing else. */
export async function standInNetwork(folder: string, { offline = false } = {}) {
  const outfile = `${folder}/stand-in-network.mjs`;
  const contents = `import { createStandIns } from './e2e/stand-ins';
    globalThis.fetch = Object.assign(createStandIns(), { offline: ${offline} }).fetch;`;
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
