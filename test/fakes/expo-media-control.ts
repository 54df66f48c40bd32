import { Platform } from 'react-native';

// The module keeps what it was last told, and sends only the commands that were enabled.

export const PlaybackState = { NONE: 0, STOPPED: 1, PLAYING: 2, PAUSED: 3, BUFFERING: 4 };
export const Command = {
  PLAY: 'play',
  PAUSE: 'pause',
  NEXT_TRACK: 'nextTrack',
  PREVIOUS_TRACK: 'previousTrack',
  SEEK: 'seek',
};

const listeners = new Set<(event: object) => void>();
const OFF = {
  isEnabled: false,
  capabilities: [] as string[],
  metadata: null,
  state: 0,
  position: 0,
  rate: 1,
};

export const lockScreen = {
  ...OFF,
  fetchArtwork: (async () => undefined) as (uri: string) => Promise<unknown>,
  press(command: string, data?: object) {
    if (!lockScreen.capabilities.includes(command))
      throw new Error(`There is no ${command} button`);
    for (const listener of listeners) listener({ command, data });
  },
};

const set = async (change: object) => void Object.assign(lockScreen, change);

export const MediaControl = {
  enableMediaControls: ({ capabilities }: { capabilities: string[] }) =>
    set({ isEnabled: true, capabilities }),
  disableMediaControls: () => set(OFF),
  // iOS shows the track, with the position of when it was asked, once it has the artwork.
  async updateMetadata(metadata: { artwork: { uri: string } }) {
    const { position, rate } = lockScreen;
    await lockScreen.fetchArtwork(metadata.artwork.uri);
    await set(Platform.OS === 'ios' ? { metadata, position, rate } : { metadata });
  },
  updatePlaybackState: (state: number, position: number, rate: number) =>
    set({ state, position, rate }),
  addListener(listener: (event: object) => void) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
};
