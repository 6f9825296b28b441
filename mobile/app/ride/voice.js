import { createAudioPlayer, createAudioPlaylist, setAudioModeAsync } from 'expo-audio';
import * as Speech from 'expo-speech';
import { Platform } from 'react-native';

const SPEECH = {
  // The server's instructions are in English.
  language: 'en',
  // iOS then lowers the music while it speaks.
  useApplicationAudioSession: false,
};

// The screen shows all that is said, so a sound that fails is not worth a message.
const ignore = () => {};

/** On Android a player would take a headset's buttons from the music, and a playlist does not. */
function createChime() {
  const sound = require('../../assets/sounds/chime.wav');
  return Platform.OS === 'android'
    ? createAudioPlaylist({ sources: [sound] })
    : createAudioPlayer(sound);
}

/** Made once at start-up, so that the web app has the sound before it goes offline. */
export function createVoice() {
  setAudioModeAsync({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    // Any other mode would let the silence in clock.js hold the music down for the whole ride.
    interruptionMode: 'mixWithOthers',
  }).catch(ignore);
  const chime = createChime();
  // On web, playing a sound that never loaded rejects where it cannot be caught. Android is not
  // asked, since it reports a sound that has ended as not loaded.
  const canChime = () => Platform.OS !== 'web' || chime.isLoaded;

  return {
    say(text) {
      chime
        .seekTo(0)
        .then(() => canChime() && chime.play())
        .catch(ignore);
      Speech.speak(text, SPEECH);
    },
    hush: () => Speech.stop().catch(ignore),
  };
}
