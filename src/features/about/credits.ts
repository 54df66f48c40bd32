export interface Credit {
  name: string;
  detail: string;
  url: string;
}

export const DATA_CREDITS: readonly Credit[] = [
  {
    name: 'SponsorBlock',
    detail: 'Segments marked by its community, used under CC BY-NC-SA 4.0',
    url: 'https://sponsor.ajay.app',
  },
  { name: 'Deezer', detail: 'Charts, related artists and covers', url: 'https://www.deezer.com' },
  {
    name: 'LRCLIB',
    detail: 'Lyrics from its community. They belong to their authors',
    url: 'https://lrclib.net',
  },
];

export const DESIGN_CREDITS: readonly Credit[] = [
  {
    name: 'Barlow',
    detail: 'Typeface by the Barlow Project Authors, SIL Open Font License 1.1',
    url: 'https://github.com/jpt/barlow',
  },
  { name: 'Lucide', detail: 'Icons, ISC License', url: 'https://lucide.dev/license' },
];
