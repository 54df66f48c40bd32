import { Command, MediaControl, PlaybackState } from 'expo-media-control';
import type { PlaybackController } from '@/playback/controller';
import type { Http } from '@/services/http/http';
import type { SystemControls } from './mirror';

const STATES = {
  playing: PlaybackState.PLAYING,
  paused: PlaybackState.PAUSED,
  buffering: PlaybackState.BUFFERING,
};

export function connectControls(playback: PlaybackController, http: Http): SystemControls {
  let enabling: Promise<void> | null = null;

  /** The module logs its own errors, and the music matters more than its controls. */
  function whenEnabled(call: () => Promise<void>): Promise<void> {
    // No Stop: on Android it ends the service for good. No skips: iOS shows them in place of Next.
    enabling ??= MediaControl.enableMediaControls({
      capabilities: [
        Command.PREVIOUS_TRACK,
        Command.PLAY,
        Command.PAUSE,
        Command.NEXT_TRACK,
        Command.SEEK,
      ],
    });
    return enabling.then(call).catch(() => undefined);
  }

  const close = MediaControl.addListener(({ command, data }) => {
    if (command === Command.PLAY) playback.play();
    else if (command === Command.PAUSE) playback.pause();
    else if (command === Command.NEXT_TRACK) playback.next();
    else if (command === Command.PREVIOUS_TRACK) playback.previous();
    else if (command === Command.SEEK) playback.seek(data.position);
  });

  return {
    showTrack: ({ title, artist, artworkUrl, durationSec }) =>
      whenEnabled(() =>
        MediaControl.updateMetadata({
          title,
          artist,
          duration: durationSec,
          artwork: { uri: http.address(artworkUrl) },
        }),
      ),
    showPosition: ({ status, positionSec, speed }) =>
      void whenEnabled(() =>
        MediaControl.updatePlaybackState(
          STATES[status],
          positionSec,
          status === 'playing' ? speed : 0,
        ),
      ),
    hide() {
      void whenEnabled(MediaControl.disableMediaControls);
      enabling = null;
    },
    close,
  };
}
