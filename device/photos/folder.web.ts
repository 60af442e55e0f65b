// Photos in a browser: IndexedDB, because localStorage holds only a few megabytes.
import { createStore, delMany, get, keys, set } from 'idb-keyval';
import type { PhotoFolder } from './types';

const database = createStore('nurse-document-checklist', 'photos');
const addresses = new Map<string, string>();

export const photoFolder: PhotoFolder = {
  async adopt(temporaryUri, name) {
    // The address is a `blob:` one, so this reads memory and not the network.
    await set(name, await (await fetch(temporaryUri)).blob(), database);
  },
  async uriOf(name) {
    const blob = addresses.has(name) ? undefined : await get<Blob>(name, database);
    if (blob) addresses.set(name, URL.createObjectURL(blob));
    return addresses.get(name) ?? null;
  },
  list: () => keys<string>(database),
  async remove(names) {
    for (const name of names) {
      URL.revokeObjectURL(addresses.get(name) ?? '');
      addresses.delete(name);
    }
    await delMany([...names], database);
  },
  discardTemporary: (uri) => URL.revokeObjectURL(uri),
};
