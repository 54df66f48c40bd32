import { lineAt, parseLrc } from './lyrics';

test('LRC is read with repeated lines, any precision, word times and tags', () => {
  const lrc =
    '[ar:Someone]\r\n[00:01.5]One\r\n[00:20.25][00:05] <00:05.10> Chorus <00:06.00> [x2]\nno time\n[01:02.125]';
  expect(parseLrc(lrc)).toEqual([
    { atSec: 1.5, text: 'One' },
    { atSec: 5, text: 'Chorus [x2]' },
    { atSec: 20.25, text: 'Chorus [x2]' },
    { atSec: 62.125, text: '' },
  ]);
});

test('a positive offset brings lines earlier, but not before the start', () => {
  const lines = parseLrc('[offset:+500]\n[00:00.20]A\n[00:10.00]B');
  expect(lines.map(({ atSec }) => atSec)).toEqual([0, 9.5]);
});

test('the current line is the last one begun, even when a seek lands just short', () => {
  const lines = parseLrc('[00:05.00]A\n[00:10.00]B');
  expect([0, 5, 9, 9.9, 500].map((at) => lineAt(lines, at))).toEqual([-1, 0, 0, 1, 1]);
});
