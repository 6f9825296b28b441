import { createAudioPlayer } from 'expo-audio';
import { Platform } from 'react-native';

const TICK_MS = 1000;

/**
 * Android pauses JavaScript timers with the screen off, so nothing would notice that fixes have
 * stopped. A player's status updates come from a native timer, which goes on.
 */
function startNativeClock(onTick) {
  const player = createAudioPlayer(require('../../assets/sounds/silence.wav'), {
    updateInterval: TICK_MS,
  });
  player.loop = true;
  player.addListener('playbackStatusUpdate', onTick);
  player.play();
  return () => {
    player.pause();
    player.release();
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
