import { willPick } from '@test/fakes/expo-document-picker';
import { filesUnder, Paths } from '@test/fakes/expo-file-system';
import { sharedFiles } from '@test/fakes/expo-sharing';
import { Platform } from 'react-native';
import { safeFileName, type Append } from './files';
import { removeLeftovers } from './leftovers';
import { pickFile } from './pick-file';
import { shareFile } from './share-file';

test('a shared file is removed, but on Android not before the receiver can read it', async () => {
  const write = async (append: Append) => ['夜', 'に'].forEach((text) => append(text));
  await shareFile({ name: 'AC/DC.json', mimeType: 'application/json', write });
  expect(sharedFiles).toEqual([{ name: 'AC_DC.json', mimeType: 'application/json', text: '夜に' }]);
  expect(filesUnder(Paths.cache)).toEqual(Platform.OS === 'android' ? ['AC_DC.json'] : []);
  removeLeftovers();
  expect(filesUnder(Paths.cache)).toEqual([]);
});

test('a file of any type can be picked, and cancelling gives null', async () => {
  willPick('list', 'abc', 'application/x-unknown');
  const file = await pickFile();
  expect(file).toMatchObject({ name: 'list', size: 3 });
  expect([...((await file?.bytes()) ?? [])]).toEqual([97, 98, 99]);
  expect(await pickFile()).toBeNull();
});

test.each([
  ['../../up.csv', '_.._up.csv'],
  ['100% #1?.m3u', '100_ _1_.m3u'],
  ['.json', 'export.json'],
  [`${'🎶'.repeat(80)}.json`, `${'🎶'.repeat(60)}.json`],
])('%s is shared under a safe name', (name, safe) => {
  expect(safeFileName(name)).toBe(safe);
});
