import fc from 'fast-check';
import { parseTitle } from './title';

test.each([
  ['Ada Vale - Glass (Official Video)', 'AdaValeVEVO', 'Ada Vale', 'Glass', '', []],
  ['Glass', 'AdaValeVEVO', 'Ada Vale', 'Glass', '', []],
  ['Glass (Remastered 2011)', 'Ada Vale - Topic', 'Ada Vale', 'Glass', '', []],
  ['Glass - Ada Vale | Lyrics', 'Ada Vale Official', 'Ada Vale', 'Glass', '', []],
  ['Ada Vale – Glass ft. Bo & Cy [4K]', 'Label', 'Ada Vale', 'Glass', '', ['Bo', 'Cy']],
  ['Ada Vale feat. Bo - Glass (prod. Cy)', 'Label', 'Ada Vale', 'Glass', '', ['Bo']],
  ['Ada Vale - Glass Official Music Video HD', 'Label', 'Ada Vale', 'Glass', '', []],
  ['Ada Vale - Sweet Music Official Video', 'Label', 'Ada Vale', 'Sweet Music', '', []],
  ['Ada Vale - Glass (Original Mix)', 'Label', 'Ada Vale', 'Glass', '', []],
  ['Ada Vale - Glass (Bo Remix) [Audio]', 'Label', 'Ada Vale', 'Glass', 'bo remix', []],
  ['Ada Vale - Glass Acoustic Version', 'Label', 'Ada Vale', 'Glass', 'acoustic', []],
  ['Ada Vale - Glass @ Town Hall', 'Label', 'Ada Vale', 'Glass', 'live town hall', []],
  ['Glass - Live', 'Ada Vale - Topic', 'Ada Vale', 'Glass', 'live', []],
  ['Ada Vale - Live Again', 'Label', 'Ada Vale', 'Live Again', '', []],
  ['Ada Vale - Mood', 'Label', 'Ada Vale', 'Mood', '', []],
  ['Ada Vale - Video', 'Ada Vale', 'Ada Vale', 'Video', '', []],
  ["Ada Vale - Don't Say 'Til Then", 'Label', 'Ada Vale', "Don't Say 'Til Then", '', []],
  ['Glass (Official Video) Ada Vale | New Film', 'Ada Vale', 'Ada Vale', 'Glass', '', []],
  ['Ada Vale - Glass (Parti Noi)', 'Label', 'Ada Vale', 'Glass', '', []],
  ['Ada Vale Glass', 'Ada Vale', 'Ada Vale', 'Glass', '', []],
  ["유리새 (YURISAE) '겨울 창' Official M/V", 'Label', '유리새', '겨울 창', '', []],
  ['【MV】硝子の朝／青鳥', '青鳥', '青鳥', '硝子の朝', '', []],
  ['青鳥「硝子の朝」（Ｌｉｖｅ）', 'Label', '青鳥', '硝子の朝', 'live', []],
  ['林青【玻璃】官方完整版MV', '林青', '林青', '玻璃', '', []],
  ['Ада Вейл — Стекло (Премьера клипа, 2026)', 'Label', 'Ада Вейл', 'Стекло', '', []],
  ['نور - زجاج (حصرياً)', 'Label', 'نور', 'زجاج', '', []],
  ['Glass', 'Release - Topic', '', 'Glass', '', []],
])('%s, by %s', (title, creatorName, artist, song, version, featured) => {
  expect(parseTitle({ title, creatorName })).toMatchObject({ artist, song, version, featured });
});

test('a title far past the limit is read from its start', () => {
  const title = `Ada - Glass${' feat. Bo'.repeat(50_000)}`;
  expect(parseTitle({ title, creatorName: ' tv'.repeat(50_000) }).song).toBe('Glass');
});

test('any text can be read, and a title that is not blank has a song', () => {
  const piece = fc.constantFrom(
    ...'()[]【】"\'|/#@',
    ' - ',
    ' ',
    'Live',
    'feat. ',
    'MV',
    'a',
    '曲',
    '🎵',
  );
  const text = fc.oneof(fc.string({ unit: piece, maxLength: 20 }), fc.string({ unit: 'binary' }));
  fc.assert(
    fc.property(text, text, (title, creatorName) => {
      expect(parseTitle({ title, creatorName }).song === '').toBe(title.trim() === '');
    }),
    { seed: 1, numRuns: 1000 },
  );
});
