import { Zip, ZipDeflate, ZipPassThrough } from 'fflate';

import type { ExportWriter } from '@/types/platform';

export interface ZipWriter {
  /** Adds a file that is compressed already. */
  addBinary(path: string, bytes: Uint8Array): void;
  addText(path: string, text: string): void;
  end(): void;
}

// Info-ZIP's unzip reads the name of an MS-DOS entry as code page 437, despite its UTF-8 flag.
const UNIX_OS = 3;
const REGULAR_FILE_ATTRIBUTES = 0o100644 << 16;

/** Streams each entry to `output` as it is added. A path that is taken gets a number. */
export function createZipWriter(output: ExportWriter, modifiedAt: Date): ZipWriter {
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    output.write(chunk);
  });
  const usedPaths = new Set<string>();

  // Two offline devices can issue one number, and Windows and macOS ignore letter case.
  function reservePath(path: string): string {
    let uniquePath = path;
    for (let copyNumber = 2; usedPaths.has(uniquePath.toLowerCase()); copyNumber += 1) {
      uniquePath = path.replace(/\.\w+$/, ` (${copyNumber})$&`);
    }
    usedPaths.add(uniquePath.toLowerCase());
    return uniquePath;
  }

  function addEntry(entry: ZipDeflate | ZipPassThrough, bytes: Uint8Array): void {
    entry.mtime = modifiedAt;
    entry.os = UNIX_OS;
    entry.attrs = REGULAR_FILE_ATTRIBUTES;
    zip.add(entry);
    entry.push(bytes, true);
  }

  return {
    addBinary: (path, bytes) => addEntry(new ZipPassThrough(reservePath(path)), bytes),
    addText: (path, text) =>
      addEntry(new ZipDeflate(reservePath(path)), new TextEncoder().encode(text)),
    end: () => zip.end(),
  };
}
