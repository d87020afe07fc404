import { Directory, File, Paths } from 'expo-file-system';
import { createStore, del, get, keys, set } from 'idb-keyval';
import { Platform } from 'react-native';

// IndexedDB, because the Cache API is missing over plain http and localStorage is needed for the marks.
function inBrowser() {
  const table = createStore('tallyho-pictures', 'pictures');
  const uris = new Map();
  return {
    names: () => keys(table),
    save: (name, bytes) => set(name, bytes, table),
    async uriOf(name) {
      if (!uris.has(name)) uris.set(name, URL.createObjectURL(new Blob([await get(name, table)])));
      return uris.get(name);
    },
    async remove(name) {
      URL.revokeObjectURL(uris.get(name));
      uris.delete(name);
      await del(name, table);
    },
  };
}

// Among the documents, because the system may empty the cache on the morning of the quiz.
function onPhone() {
  function folder() {
    const directory = new Directory(Paths.document, 'pictures');
    directory.create({ idempotent: true });
    return directory;
  }
  return {
    names: async () =>
      folder()
        .list()
        .map((file) => file.name),
    save: async (name, bytes) => new File(folder(), name).write(new Uint8Array(bytes)),
    uriOf: async (name) => new File(folder(), name).uri,
    remove: async (name) => new File(folder(), name).delete(),
  };
}

/** Picture files kept on this device, by file name. `bytes` is an ArrayBuffer. */
export const pictureStore = Platform.OS === 'web' ? inBrowser() : onPhone();
