import path from 'node:path';

import type { Page } from 'playwright-core';

import { applyFontScale } from './large-text';
import type { ScenarioContext } from './scenario';
import type { Device } from './devices';

const IDLE_MS = 250;
const IDLE_TIMEOUT_MS = 3000;

/** Waits until the DOM has not changed for `IDLE_MS`, or until the timeout if it keeps changing. */
export async function waitUntilIdle(page: Page): Promise<void> {
  await page.evaluate(
    async ([idleMs, timeoutMs]) => {
      await document.fonts.ready;
      const startTime = performance.now();
      let changeTime = startTime;
      const observer = new MutationObserver(() => (changeTime = performance.now()));
      observer.observe(document.body, {
        subtree: true,
        childList: true,
        attributes: true,
        characterData: true,
      });
      while (performance.now() < Math.min(changeTime + idleMs, startTime + timeoutMs)) {
        await new Promise(requestAnimationFrame);
      }
      observer.disconnect();
    },
    [IDLE_MS, IDLE_TIMEOUT_MS] as const,
  );
}

export function createScenarioContext(
  page: Page,
  device: Device,
  scenarioName: string,
  outputDirectory: string,
): ScenarioContext {
  // Screens below the current one stay in the DOM, marked as hidden from assistive technology.
  const activeElements = page.locator(':visible:not([aria-hidden=true], [aria-hidden=true] *)');

  async function prepareLayout(): Promise<void> {
    await waitUntilIdle(page);
    if (device.fontScale === 1) return;
    await page.evaluate(applyFontScale, device.fontScale);
    await waitUntilIdle(page);
  }

  return {
    page,
    device,
    async capture(suffix) {
      await prepareLayout();
      const fileName = suffix ? `${scenarioName}-${suffix}.png` : `${scenarioName}.png`;
      for (const { name, colorScheme } of device.variants) {
        await page.emulateMedia({ colorScheme });
        await page.getByTestId(`theme-${colorScheme}`).last().waitFor();
        await page.screenshot({ path: path.join(outputDirectory, name, fileName) });
      }
    },
    async navigate(route) {
      await page.evaluate((target) => window.notuurDev.navigate(target), route);
      await waitUntilIdle(page);
    },
    async tap(labelOrText) {
      const matches = page
        .getByLabel(labelOrText, { exact: true })
        .or(page.getByText(labelOrText, { exact: true }));
      await matches.and(activeElements).last().tap();
      await waitUntilIdle(page);
    },
    async fill(label, text) {
      const inputs = page.getByLabel(label, { exact: true }).and(page.locator('input, textarea'));
      await inputs.and(activeElements).last().fill(text);
    },
    async scrollToEnd() {
      await prepareLayout();
      await page.evaluate(() => {
        for (const element of Array.from(document.querySelectorAll('div'))) {
          if (/auto|scroll/.test(getComputedStyle(element).overflowY)) {
            element.scrollTop = element.scrollHeight;
          }
        }
      });
    },
    executeSql: (sql) => page.evaluate((statement) => window.notuurDev.executeSql(statement), sql),
  };
}
