const { readFileSync, writeFileSync } = require('node:fs');
const path = require('node:path');
const { withDangerousMod } = require('expo/config-plugins');

const PLAYER_SOURCE = path.join(
  path.dirname(require.resolve('expo-video/package.json')),
  'android/src/main/java/expo/modules/video/player/VideoPlayer.kt',
);
const ANCHOR = '      setLooper(context.mainLooper)\n';
const CALL = '      setHandleAudioBecomingNoisy(true)\n';

/** Adds to expo-video's ExoPlayer builder the one call that expo-audio makes on its own. */
function addPauseOnDisconnect(source) {
  if (source.includes('setHandleAudioBecomingNoisy')) return source;
  if (!source.includes(ANCHOR)) throw new Error(`expo-video has changed. Update ${__filename}.`);
  return source.replace(ANCHOR, ANCHOR + CALL);
}

/** Makes Android pause when headphones disconnect. package.json builds the module from source. */
function withPauseOnDisconnect(config) {
  return withDangerousMod(config, [
    'android',
    (modified) => {
      writeFileSync(PLAYER_SOURCE, addPauseOnDisconnect(readFileSync(PLAYER_SOURCE, 'utf8')));
      return modified;
    },
  ]);
}

module.exports = Object.assign(withPauseOnDisconnect, { addPauseOnDisconnect, PLAYER_SOURCE });
