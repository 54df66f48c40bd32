import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';

const APP_ID = 'app.adfreemusic.player';

const config: ExpoConfig = {
  name: 'Ad Free Youtube Music',
  slug: 'ad-free-music',
  scheme: 'adfreemusic',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: APP_ID, supportsTablet: true },
  android: {
    package: APP_ID,
    blockedPermissions: [
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  web: { bundler: 'metro', output: 'single' },
  plugins: [
    ['expo-video', { supportsBackgroundPlayback: true, supportsPictureInPicture: true }],
    './config/pause-on-disconnect.js',
  ],
};

export default config;
