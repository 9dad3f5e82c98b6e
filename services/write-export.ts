import type { ExportFile, FileStore } from '@/types/platform';

/** Writes `bytes` as one file in the export directory. A failure leaves no partial file. */
export function writeExport(
  files: FileStore,
  { name, mimeType }: Omit<ExportFile, 'uri'>,
  bytes: Uint8Array,
): ExportFile {
  const writer = files.createExport(name, mimeType);
  try {
    writer.write(bytes);
  } catch (error) {
    writer.abort();
    throw error;
  }
  return writer.close();
}
