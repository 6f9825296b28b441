import AsyncStorage from '@react-native-async-storage/async-storage';
import { defineRecord, keyFor } from './record';

/** Many values, each a record of its own, so that a damaged one cannot harm the others. */
export function defineCollection(name, schema, upgrades = [], store = AsyncStorage) {
  const prefix = keyFor(`${name}/`);
  const at = (id) => defineRecord(`${name}/${id}`, schema, upgrades, store);

  const ids = async () =>
    (await store.getAllKeys())
      .filter((key) => key.startsWith(prefix))
      .map((key) => key.slice(prefix.length));

  /** Resolves to `{ values, unreadableIds }`. */
  async function readAll() {
    const values = [];
    const unreadableIds = [];
    const readOne = (id) =>
      at(id)
        .read()
        .then(
          (value) => value && values.push(value),
          () => unreadableIds.push(id),
        );
    await Promise.all((await ids()).map(readOne));
    return { values, unreadableIds };
  }

  return { at, ids, readAll };
}
