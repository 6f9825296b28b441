// Values too large for AsyncStorage, which holds 6 MB in all on Android. The calls are its own.
import { Directory, File, Paths } from 'expo-file-system';

const folder = () => new Directory(Paths.document, 'records');
const fileFor = (key) => new File(folder(), key.replaceAll('/', '_'));

export const largeStore = {
  getItem: async (key) => (fileFor(key).exists ? fileFor(key).text() : null),
  async setItem(key, text) {
    folder().create({ idempotent: true });
    fileFor(key).write(text);
  },
  async removeItem(key) {
    if (fileFor(key).exists) fileFor(key).delete();
  },
  getAllKeys: async () =>
    folder().exists
      ? folder()
          .list()
          .map(({ name }) => name.replaceAll('_', '/'))
      : [],
};
