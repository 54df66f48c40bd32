import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { summaryOf } from '@test/read-import';

const folder = path.join(process.env.TEST_DATA_DIR ?? '', 'imports');
const hasSamples = existsSync(path.join(folder, 'expected.json'));

interface Entry {
  error?: boolean;
  playlists?: object[];
  channelIds?: string[];
}

/** The order of channels, and of the playlists in a zip, means nothing. */
function comparable(name: string, { playlists, channelIds, ...rest }: Entry) {
  const lists = playlists?.map((playlist) => JSON.stringify(playlist));
  return {
    ...rest,
    lists: name.endsWith('.zip') ? lists?.sort() : lists,
    channelIds: channelIds?.toSorted(),
  };
}

(hasSamples ? test : test.skip)(
  'every sample gives its result, as it is and re-saved',
  async () => {
    const expected: Record<string, Entry> = JSON.parse(
      readFileSync(path.join(folder, 'expected.json'), 'utf8'),
    );
    expect(Object.keys(expected).length).toBeGreaterThan(30);
    for (const [name, entry] of Object.entries(expected)) {
      const bytes = new Uint8Array(readFileSync(path.join(folder, name)));
      const resaved = `\uFEFF${new TextDecoder().decode(bytes).replace(/\r?\n/g, '\r\n')}\r\n\r\n`;
      for (const content of name.endsWith('.zip') ? [bytes] : [bytes, resaved]) {
        const result = await summaryOf(content, name).catch((error) => ({
          error: error.message === 'Not a playlist file',
        }));
        expect([name, comparable(name, result)]).toEqual([name, comparable(name, entry)]);
      }
    }
  },
);
