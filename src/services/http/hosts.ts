/** Every host that the app fetches from. The web relay forwards to these and no others. */
export const HOSTS = [
  'www.youtube.com',
  'suggestqueries-clients6.youtube.com',
  'youtube.googleapis.com',
  '*.googlevideo.com',
  '*.ytimg.com',
  'yt3.ggpht.com',
  'yt3.googleusercontent.com',
  'lh3.googleusercontent.com',
  'sponsor.ajay.app',
  'api.deezer.com',
  '*.dzcdn.net',
  'lrclib.net',
  'identitytoolkit.googleapis.com',
  'securetoken.googleapis.com',
];

export function isKnownAddress({ protocol, host, username, password }: URL): boolean {
  if (protocol !== 'https:' || username || password) return false;
  return HOSTS.some((known) =>
    known.startsWith('*') ? host.endsWith(known.slice(1)) : host === known,
  );
}
