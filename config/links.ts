import type { ExpoConfig } from 'expo/config';

type IntentFilters = NonNullable<NonNullable<ExpoConfig['android']>['intentFilters']>;

/** Puts the app in Android's share sheet for text. */
export const linkPlugins: NonNullable<ExpoConfig['plugins']> = [
  ['expo-sharing', { android: { enabled: true, singleShareMimeTypes: ['text/plain'] } }],
];

const HOSTS = ['youtube.com', 'www.youtube.com', 'm.youtube.com', 'music.youtube.com'];
const PATHS = [
  '/watch',
  '/playlist',
  '/shorts/',
  '/live/',
  '/embed/',
  '/channel/',
  '/c/',
  '/user/',
  '/@',
];

/** Only YouTube could verify these, so from Android 12 the user turns them on in "Open by default". */
export const linkIntentFilters: IntentFilters = [
  [...HOSTS.map((host) => ({ host })), ...PATHS.map((pathPrefix) => ({ pathPrefix }))],
  [{ host: 'youtu.be' }],
].map((data) => ({
  action: 'VIEW',
  category: ['DEFAULT', 'BROWSABLE'],
  data: [{ scheme: 'https' }, { scheme: 'http' }, ...data],
}));
