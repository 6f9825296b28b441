// On web, AsyncStorage is localStorage, which holds about 5 MB. IndexedDB holds far more.
import { del, get, keys, set } from 'idb-keyval';

export const largeStore = {
  getItem: async (key) => (await get(key)) ?? null,
  setItem: set,
  removeItem: del,
  getAllKeys: () => keys(),
};
