import { creator, video } from '../stand-ins/catalogue';

/** Text that a careless app would run, mangle or be pushed out of shape by. */
export const AWKWARD = {
  markup: '<img src=x onerror="window.ran=1"><b id=injected>&amp;</b>',
  quotes: `"); DROP TABLE x;-- 'a' \`b\` \\ %s $& {0} %_`,
  emoji: '👨‍👩‍👧‍👦🏳️‍🌈🎶'.repeat(4),
  'right-to-left': 'أغنية الليل \u202eשיר לילה (2024) abc',
  '1,000 letters': 'W'.repeat(1000),
  '1,000 characters of words': 'Long night '.repeat(91).trim(),
};

export const AWKWARD_VIDEOS = Object.values(AWKWARD).map((text) => video(text, creator(text), 180));
