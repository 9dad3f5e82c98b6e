import { concatBytes } from '@noble/hashes/utils';

import type { ExportFile, FileStore, PickedFile } from '@/types/platform';

export interface MemoryFileStore extends FileStore {
  listFileNames(): string[];
}

export function createMemoryFileStore(): MemoryFileStore {
  const bytesByName = new Map<string, Uint8Array>();

  return {
    createExport(name, mimeType) {
      const chunks: Uint8Array[] = [];
      bytesByName.set(name, new Uint8Array());
      return {
        write: (chunk) => void chunks.push(Uint8Array.from(chunk)),
        close(): ExportFile {
          bytesByName.set(name, concatBytes(...chunks));
          return { uri: `memory:///${encodeURIComponent(name)}`, name, mimeType };
        },
        abort: () => void bytesByName.delete(name),
      };
    },
    async readBytes({ name }) {
      const bytes = bytesByName.get(name);
      if (!bytes) throw new Error(`Export file "${name}" does not exist.`);
      return bytes;
    },
    deleteExport: ({ name }) => void bytesByName.delete(name),
    deleteCachedFiles: () => bytesByName.clear(),
    listFileNames: () => [...bytesByName.keys()],
  };
}

export function createPickedFile(name: string, bytes: Uint8Array): PickedFile {
  return {
    name,
    byteCount: bytes.length,
    readBytes: (offset, length) => bytes.slice(offset, offset + length),
  };
}
