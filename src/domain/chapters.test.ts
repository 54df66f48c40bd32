import { chapterAt, parseChapters } from './chapters';

const titles = (description: string) =>
  parseChapters(description, 4000).map(({ startSec, title }) => `${startSec} ${title}`);

test.each([
  ['0:00 Intro\n4:30 Bias\n1:02:03 End', ['0 Intro', '270 Bias', '3723 End']],
  ['Live at 8:00 pm\n\n[00:00] - One\r\n(01:00) • Two', ['0 One', '60 Two']],
  ['1. First song 0:00\n2. Second (Live) - 3:10', ['0 1. First song', '190 2. Second (Live)']],
  ['0:00 - 1:00 One\n1:00 - 2:00 Two\n2:00', ['0 One', '60 Two', '120 Chapter 3']],
  ['0:00 序章\n1:00 第二章\nEnglish:\n0:00 Prologue\n1:00 Two', ['0 序章', '60 第二章']],
  ['0:00 One\n1:00 Two\n9:00:00 Past the end', ['0 One', '60 Two']],
  ['Best bits:\n1:00 Solo\n2:00 Chorus', []],
  ['0:00 Alone', []],
])('%j', (description, expected) => {
  expect(titles(description)).toEqual(expected);
});

test('a chapter begins exactly at its time', () => {
  const chapters = parseChapters('0:00 One\n1:00 Two', null);
  expect([59.9, 60].map((at) => chapterAt(chapters, at)?.title)).toEqual(['One', 'Two']);
});
