import AsyncStorage from '@react-native-async-storage/async-storage';

export const keyFor = (name) => `twisty/${name}`;

/**
 * One value on the device, stored as `{ version, value }`. `upgrades[0]` turns a version 1 value
 * into version 2, and so on, so the current version is one more than their number.
 */
export function defineRecord(name, schema, upgrades = [], store = AsyncStorage) {
  const key = keyFor(name);
  const asideKey = `twisty-unreadable/${name}`;
  const version = upgrades.length + 1;

  function parse(text) {
    const stored = JSON.parse(text);
    if (!(stored.version >= 1 && stored.version <= version)) {
      throw new Error(`${name} has version ${stored.version}`);
    }
    const steps = upgrades.slice(stored.version - 1);
    return schema.parse(steps.reduce((value, upgrade) => upgrade(value), stored.value));
  }

  return {
    /** Resolves to the value, or null if there is none. Rejects if it cannot be read. */
    async read() {
      const text = await store.getItem(key);
      if (text === null) return null;
      try {
        return parse(text);
      } catch (error) {
        // The next write would replace it, so the unreadable text is kept aside.
        await store.setItem(asideKey, text);
        throw error;
      }
    },
    write: (value) => store.setItem(key, JSON.stringify({ version, value })),
    remove: () => store.removeItem(key),
    /** Removes the value, but keeps a copy as of an unreadable one. */
    async setAside() {
      const text = await store.getItem(key);
      if (text !== null) await store.setItem(asideKey, text);
      await store.removeItem(key);
    },
    /** Removes the value, and any unreadable copy of it. */
    erase: () => Promise.all([store.removeItem(key), store.removeItem(asideKey)]),
  };
}
