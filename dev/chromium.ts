import { execSync } from 'node:child_process';

import { type Browser, chromium } from 'playwright-core';

/** Launches the browser at `CHROMIUM_PATH`, or else `chromium` from the PATH. */
export function launchChromium(): Promise<Browser> {
  const executablePath =
    process.env.CHROMIUM_PATH ?? execSync('command -v chromium || true').toString().trim();
  if (!executablePath) throw new Error('chromium is not on the PATH. Set CHROMIUM_PATH.');
  return chromium.launch({ executablePath, args: ['--disable-gpu'] });
}
