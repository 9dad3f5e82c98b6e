import type { JSHandle, Page } from 'playwright-core';

import type { Scenario } from '@/dev/screenshots/scenario';

/** Makes the file picker return the first `fraction` of the backup that the scenario wrote. */
function pickWrittenBackup(page: Page, fraction: number): Promise<void> {
  return page.evaluate(async (keptFraction) => {
    const name = 'Notuur back-up 12-03-2027.notuur';
    const { dependencies, resolveNextCall } = window.notuurDev;
    const bytes = await dependencies.files.readBytes({ name, uri: '', mimeType: '' });
    resolveNextCall('filePicker.pickFile', {
      name,
      byteCount: Math.floor(bytes.length * keptFraction),
      readBytes(offset: number, length: number) {
        return bytes.slice(offset, offset + length);
      },
    });
  }, fraction);
}

/** Makes a restore stop at its first pause past 10%, until `resume` is called. */
function suspendRestore(page: Page): Promise<JSHandle<{ resume(): void }>> {
  return page.evaluateHandle(() => {
    const originalSetTimeout = window.setTimeout.bind(window);
    const callbacks: (() => void)[] = [];
    Object.assign(window, {
      setTimeout(callback: () => void, delayMs?: number) {
        if (delayMs !== 0) return originalSetTimeout(callback, delayMs);
        // The delay lets React render the progress first.
        return originalSetTimeout(() => {
          if (/\d\d%/.test(document.body.innerText)) callbacks.push(callback);
          else callback();
        }, 100);
      },
    });
    return {
      resume() {
        Object.assign(window, { setTimeout: originalSetTimeout });
        callbacks.forEach((callback) => callback());
      },
    };
  });
}

export const scenarios: Scenario[] = [
  {
    name: 'backup',
    database: 'sample',
    url: '/more',
    isMainScreen: true,
    async run({ page, capture, tap }) {
      await tap(/^Back-up,/);
      await capture('none');
      await page.evaluate(() =>
        window.notuurDev.resolveNextCall('shareSheet.shareFile', undefined),
      );
      await tap('Back-up maken');
      await page.getByText(/^Vandaag om/).waitFor();
      await capture('made');

      await pickWrittenBackup(page, 0.5);
      await tap('Back-up terugzetten');
      await page.getByText('Oké').waitFor();
      await capture('refused');
      await tap('Oké');

      await pickWrittenBackup(page, 1);
      await tap('Back-up terugzetten');
      await page.getByText('Gemaakt op', { exact: true }).waitFor();
      await capture('summary');
      const suspension = await suspendRestore(page);
      await tap('Terugzetten');
      await page.getByText(/^\d\d%$/).waitFor();
      await capture('restoring');
      await suspension.evaluate(({ resume }) => resume());
      await page.getByText('De back-up is teruggezet').waitFor();
      await capture('restored');
    },
  },
  { name: 'backup-new-device', database: 'empty', url: '/backup' },
];
