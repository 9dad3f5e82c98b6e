import path from 'node:path';

import type { Browser, Page } from 'playwright-core';

import type { ScriptOptions } from '@/dev/browser/script-handle';

import type { Scenario } from './scenario';
import { createScenarioContext, waitUntilIdle } from './scenario-context';
import type { Device } from './devices';

const DEFAULT_NOW = '2027-03-12T09:41:00.000Z';
const ACTION_TIMEOUT_MS = 15_000;
const LOAD_TIMEOUT_MS = 120_000;

export interface RunSettings {
  browser: Browser;
  appUrl: string;
  outputDirectory: string;
}

async function openApp(page: Page, url: URL, scenario: Scenario, device: Device): Promise<void> {
  const { now = DEFAULT_NOW, database, billingState, serverUrl, failsMigration } = scenario;
  const { fontScale, insets } = device;
  const options: ScriptOptions = {
    now,
    database,
    billingState,
    serverUrl,
    failsMigration,
    fontScale,
  };
  // tsx wraps named functions in `__name`, also those that `page.evaluate` serializes.
  await page.addInitScript(
    `window.notuurDevOptions = ${JSON.stringify(options)}; window.__name = (value) => value;`,
  );

  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });

  await page.goto(url.href, { timeout: LOAD_TIMEOUT_MS });
  await Promise.race([
    page
      .locator('#root [dir=auto]')
      .first()
      .waitFor({ state: 'attached', timeout: LOAD_TIMEOUT_MS }),
    page.waitForEvent('pageerror', { timeout: 0 }).then((error) => Promise.reject(error)),
  ]);
  await waitUntilIdle(page);
}

/** Runs `scenario` in a fresh browser profile, and returns its errors. */
export async function runScenario(
  { browser, appUrl, outputDirectory }: RunSettings,
  scenario: Scenario,
  device: Device,
): Promise<string[]> {
  const page = await browser.newPage({
    viewport: device.viewport,
    deviceScaleFactor: device.isTablet ? 1.5 : 2,
    isMobile: true,
    hasTouch: true,
    locale: 'nl-NL',
    timezoneId: 'Europe/Amsterdam',
    reducedMotion: 'reduce',
  });
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);

  const errors: string[] = [];
  function recordError(message: string): void {
    if (!scenario.expectedError?.test(message)) errors.push(message);
  }
  page.on('console', (message) => message.type() === 'error' && recordError(message.text()));
  page.on('pageerror', (error) => recordError(error.stack ?? error.message));

  try {
    // Metro's sockets stay unconnected, so that an edit cannot reload the page during a run.
    await page.routeWebSocket(/\/(hot|message)\b/, () => undefined);
    await openApp(page, new URL(scenario.url ?? '/', appUrl), scenario, device);
    const context = createScenarioContext(page, device, scenario.name, outputDirectory);
    await (scenario.run ? scenario.run(context) : context.capture());
  } catch (error) {
    const failurePath = path.join(outputDirectory, 'failed', `${device.name}-${scenario.name}.png`);
    errors.push(`${String(error)}\nThe screen at that moment: ${failurePath}`);
    await page.screenshot({ path: failurePath });
  } finally {
    await page.close();
  }
  return errors;
}
