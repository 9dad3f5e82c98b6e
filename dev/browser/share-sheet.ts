import { strFromU8 } from 'fflate';

import type { ExportFile, FileStore, ShareSheet } from '@/types/platform';

import { createElement, showDialog } from './dom';

const CLOSE_ACTION = { label: 'Close', result: 'closed' };

async function offerPrint(file: ExportFile, html: string): Promise<void> {
  const frame = createElement('iframe', 'position: absolute; visibility: hidden');
  frame.sandbox.add('allow-same-origin', 'allow-modals');
  frame.srcdoc = html;
  await showDialog(
    'Share sheet',
    [file.name, frame],
    [{ label: 'Print or save as PDF', onClick: () => frame.contentWindow?.print() }, CLOSE_ACTION],
  );
}

async function offerDownload(file: ExportFile, bytes: Uint8Array): Promise<void> {
  const url = URL.createObjectURL(new Blob([new Uint8Array(bytes)], { type: file.mimeType }));
  const link = Object.assign(document.createElement('a'), { href: url, download: file.name });
  await showDialog(
    'Share sheet',
    [file.name],
    [{ label: 'Save', onClick: () => link.click() }, CLOSE_ACTION],
  );
  URL.revokeObjectURL(url);
}

export function createBrowserShareSheet(files: FileStore): ShareSheet {
  return {
    async shareFile(file) {
      const bytes = await files.readBytes(file);
      // The printer stand-in writes HTML, which the browser's print dialog turns into the PDF.
      if (file.mimeType === 'application/pdf') await offerPrint(file, strFromU8(bytes));
      else await offerDownload(file, bytes);
    },
  };
}
