// Stand-ins for the native modules of a ride. They refuse what the modules' native code refuses,
// and fail as quietly as it does.
import { useEffect } from 'react';
import { AppState, Platform } from 'react-native';
import { device } from './device';

/** What the phone has been told to do. */
export const phone = {};

export function resetPhone() {
  AppState.currentState = 'active';
  Object.assign(phone, {
    taskRefusal: null,
    runningTask: null,
    watcher: null,
    spoken: [],
    hasSpeechEngine: true,
    players: [],
    isMusicPlaying: true,
    audioMode: null,
    isAwake: false,
  });
}

const APPROXIMATE_M = 2000;
const executors = new Map();

export const taskManager = { defineTask: (name, executor) => executors.set(name, executor) };

const asAllowed = (location) =>
  device.isPrecise
    ? location
    : { ...location, coords: { ...location.coords, accuracy: APPROXIMATE_M } };

/** Hands locations to the running task, or else to the watch, which runs only in front. */
export async function deliverLocations(found) {
  if (!device.isLocationOn) return;
  const locations = found.map(asAllowed);
  if (phone.runningTask) {
    await executors.get(phone.runningTask.name)({ data: { locations }, error: null });
  } else if (AppState.currentState === 'active') {
    locations.forEach((location) => phone.watcher?.(location));
  }
}

const whileInUseOnly = async () => ({ status: 'denied', granted: false, canAskAgain: false });

export const rideLocation = {
  getBackgroundPermissionsAsync: whileInUseOnly,
  requestBackgroundPermissionsAsync: whileInUseOnly,
  async startLocationUpdatesAsync(name, options) {
    if (phone.taskRefusal) throw phone.taskRefusal;
    if (!device.position) throw new Error('Not authorized to use location');
    if (Platform.OS === 'ios' && !device.isLocationOn) throw new Error('Location is disabled');
    if (!options.foregroundService) throw new Error('Not authorized to use background location');
    if (AppState.currentState !== 'active') throw new Error('Foreground service not allowed');
    phone.runningTask = { name, options };
  },
  async stopLocationUpdatesAsync(name) {
    if (phone.runningTask?.name !== name) throw new Error(`Task '${name}' not found`);
    phone.runningTask = null;
  },
  async watchPositionAsync(options, watcher) {
    phone.watcher = watcher;
    return { remove: () => (phone.watcher = null) };
  },
};

export const speech = {
  speak: (text) => phone.hasSpeechEngine && phone.spoken.push(text),
  stop: async () => {},
};

/** Android's speech engine goes with the activity, and comes back only with new native modules. */
export const destroyActivity = () => (phone.hasSpeechEngine = false);
export const reloadAppAsync = async () => (phone.hasSpeechEngine = true);

function createPlayable({ statusEvent, hasMediaSession }) {
  const player = { plays: 0, isPlaying: false, isReleased: false, hasMediaSession };
  const untilReleased =
    (act) =>
    (...given) => {
      if (player.isReleased) throw new Error('Cannot use shared object that was already released');
      act(...given);
    };
  phone.players.push(player);
  return Object.assign(player, {
    seekTo: async () => {},
    play: untilReleased(() => Object.assign(player, { plays: player.plays + 1, isPlaying: true })),
    pause: untilReleased(() => (player.isPlaying = false)),
    addListener: untilReleased((name, listener) => {
      if (name === statusEvent) player.onStatus = listener;
    }),
    destroy: untilReleased(() => {}),
    release: () => (player.isReleased = true),
  });
}

export const audio = {
  setAudioModeAsync: async (mode) => (phone.audioMode = mode),
  createAudioPlayer: () =>
    createPlayable({
      statusEvent: 'playbackStatusUpdate',
      hasMediaSession: Platform.OS === 'android',
    }),
  createAudioPlaylist: () => createPlayable({ statusEvent: 'playlistStatusUpdate' }),
};

/** The button goes to the media session that played last. */
export function pressHeadsetPause() {
  const taker = phone.players.findLast(({ hasMediaSession, plays }) => hasMediaSession && plays);
  if (taker) taker.pause();
  else phone.isMusicPlaying = false;
}

/** The native timer of each player fires, but only one that plays reports it. */
export const tickPlayers = () =>
  phone.players.forEach(({ isPlaying, onStatus }) => isPlaying && onStatus?.());

export const keepAwake = {
  useKeepAwake() {
    useEffect(() => {
      phone.isAwake = true;
      return () => (phone.isAwake = false);
    }, []);
  },
};
