import AsyncStorage from '@react-native-async-storage/async-storage';

/**
 * One value on the device, stored as `{ version, value }`. `upgrades[0]` turns a version 1 value
 * into version 2, and so on, so the current version is one more than their number.
 */
export function defineRecord(name, schema, upgrades = []) {
  const key = `twisty/${name}`;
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
      const text = await AsyncStorage.getItem(key);
      if (text === null) return null;
      try {
        return parse(text);
      } catch (error) {
        // The next write would replace it, so the unreadable text is kept aside.
        await AsyncStorage.setItem(`twisty-unreadable/${name}`, text);
        throw error;
      }
    },
    write: (value) => AsyncStorage.setItem(key, JSON.stringify({ version, value })),
    remove: () => AsyncStorage.removeItem(key),
  };
}
