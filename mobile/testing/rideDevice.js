// Stand-ins for the native modules of a ride. They refuse what the modules' native code refuses.
import { useEffect } from 'react';
import { AppState } from 'react-native';

/** What the phone allows, and what it has been told to do. */
export const phone = {};

export function resetPhone() {
  AppState.currentState = 'active';
  Object.assign(phone, {
    background: 'undetermined',
    backgroundAnswer: 'granted',
    taskRefusal: null,
    runningTask: null,
    watcher: null,
    spoken: [],
    players: [],
    audioMode: null,
    isAwake: false,
  });
}

const executors = new Map();

export const taskManager = { defineTask: (name, executor) => executors.set(name, executor) };

/** Hands locations to the running task, or else to the foreground watch. */
export async function deliverLocations(locations) {
  if (!phone.runningTask) return locations.forEach((location) => phone.watcher?.(location));
  await executors.get(phone.runningTask.name)({ data: { locations }, error: null });
}

const backgroundPermission = async () => ({
  status: phone.background,
  granted: phone.background === 'granted',
  canAskAgain: phone.background !== 'denied',
});

export const rideLocation = {
  getBackgroundPermissionsAsync: backgroundPermission,
  requestBackgroundPermissionsAsync() {
    phone.background = phone.backgroundAnswer;
    return backgroundPermission();
  },
  async startLocationUpdatesAsync(name, options) {
    if (phone.taskRefusal) throw phone.taskRefusal;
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
  speak: (text) => phone.spoken.push(text),
  stop: async () => {},
};

export const audio = {
  setAudioModeAsync: async (mode) => (phone.audioMode = mode),
  createAudioPlayer() {
    const player = { plays: 0, isReleased: false };
    const untilReleased =
      (act) =>
      (...given) => {
        if (player.isReleased)
          throw new Error('Cannot use shared object that was already released');
        act(...given);
      };
    phone.players.push(player);
    return Object.assign(player, {
      seekTo: async () => {},
      play: untilReleased(() => player.plays++),
      pause: untilReleased(() => {}),
      addListener: untilReleased((name, listener) => (player[name] = listener)),
      release: () => (player.isReleased = true),
    });
  },
};

export const keepAwake = {
  useKeepAwake() {
    useEffect(() => {
      phone.isAwake = true;
      return () => (phone.isAwake = false);
    }, []);
  },
};
