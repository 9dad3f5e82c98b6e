import { Directory, File, FileMode, Paths } from 'expo-file-system';

import type { FileStore } from '@/types/platform';

const EXPORT_DIRECTORY_NAME = 'Exports';
/** Where expo-print and the picker libraries write, below the cache directory. */
const LIBRARY_DIRECTORY_NAMES = ['Print', 'DocumentPicker', 'ImagePicker', 'ImageManipulator'];

/** Returns the location of `name` in the export directory, and creates that directory. */
export function prepareExportFile(name: string): File {
  const directory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME);
  directory.create({ idempotent: true });
  return new File(directory, name);
}

function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

export const fileStore: FileStore = {
  createExport(name, mimeType) {
    const file = prepareExportFile(name);
    file.create({ overwrite: true });
    const handle = file.open(FileMode.WriteOnly);
    return {
      write: (chunk) => handle.writeBytes(chunk),
      close() {
        handle.close();
        return { uri: file.uri, name, mimeType };
      },
      abort() {
        handle.close();
        deleteIfExists(file);
      },
    };
  },

  readBytes: ({ uri }) => new File(uri).bytes(),

  deleteExport: ({ uri }) => deleteIfExists(new File(uri)),

  deleteCachedFiles() {
    for (const name of [EXPORT_DIRECTORY_NAME, ...LIBRARY_DIRECTORY_NAMES]) {
      deleteIfExists(new Directory(Paths.cache, name));
    }
  },
};
