// Photos on a phone: a folder in the app's documents, kept out of iCloud.
import { requireOptionalNativeModule } from 'expo';
import { Directory, File, Paths } from 'expo-file-system';
import type { PhotoFolder } from './types';

/** From modules/backup-exclusion. Android turns backup off in its manifest instead. */
interface BackupExclusion {
  exclude(uri: string): void;
}

const directory = (): Directory => new Directory(Paths.document, 'photos');

/** File operations can reset the flag, so it is set at each launch and after each save. */
function keepOutOfICloud(): void {
  requireOptionalNativeModule<BackupExclusion>('BackupExclusion')?.exclude(directory().uri);
}

function deleteIfPresent(file: File): void {
  if (file.exists) file.delete();
}

export const photoFolder: PhotoFolder = {
  async adopt(temporaryUri, name) {
    directory().create({ idempotent: true });
    await new File(temporaryUri).move(new File(directory(), name));
    keepOutOfICloud();
  },
  async uriOf(name) {
    const file = new File(directory(), name);
    return file.exists ? file.uri : null;
  },
  async list() {
    if (!directory().exists) return [];
    keepOutOfICloud();
    return directory()
      .list()
      .map((entry) => entry.name);
  },
  async remove(names) {
    names.forEach((name) => deleteIfPresent(new File(directory(), name)));
  },
  discardTemporary(uri) {
    if (uri.startsWith(Paths.cache.uri)) deleteIfPresent(new File(uri));
  },
};
