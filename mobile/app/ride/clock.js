import { createAudioPlaylist } from 'expo-audio';
import { Platform } from 'react-native';

const TICK_MS = 1000;

/**
 * Android pauses JavaScript timers with the screen off, so nothing would notice that fixes have
 * stopped. A playlist's status updates come from a native timer, which goes on. A player would do
 * too, but it has a media session, through which a headset's buttons would pause it and not the music.
 */
function startNativeClock(onTick) {
  const silence = createAudioPlaylist({
    sources: [require('../../assets/sounds/silence.wav')],
    updateInterval: TICK_MS,
    loop: 'single',
  });
  silence.addListener('playlistStatusUpdate', onTick);
  silence.play();
  return () => {
    silence.pause();
    silence.destroy();
    silence.release();
  };
}

/** Ticks every second until the returned function is called. */
export function startClock(onTick, { inBackground }) {
  const timer = setInterval(onTick, TICK_MS);
  const stopNative = inBackground && Platform.OS === 'android' ? startNativeClock(onTick) : null;
  return () => {
    clearInterval(timer);
    stopNative?.();
  };
}
