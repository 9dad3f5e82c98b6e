import { readdirSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { launchChromium } from '@/dev/chromium';

import { startCachingProxy } from './caching-proxy';
import { type Device, DEVICES } from './devices';
import { startMetro } from './metro';
import { runScenario } from './run-scenario';
import type { Scenario } from './scenario';

const USAGE =
  'Usage: npm run screenshots -- DIRECTORY [--only NAME_PREFIX,...] [--variant NAME,...] [--url METRO_URL]';
const PARALLEL_PAGE_COUNT = Math.min(availableParallelism(), 6);

function exitWithError(error: unknown): never {
  console.error(error instanceof Error ? error.message : error);
  process.exit(1);
}

function loadScenarios(namePrefixes: string[]): Scenario[] {
  const directory = path.join(__dirname, 'scenarios');
  return readdirSync(directory)
    .flatMap((fileName) => module.require(path.join(directory, fileName)).scenarios as Scenario[])
    .filter(({ name }) => namePrefixes.some((prefix) => name.startsWith(prefix)));
}

/** Returns the devices that have any of `variantNames`, with only those variants. */
function selectDevices(variantNames: string[]): Device[] {
  const knownNames = DEVICES.flatMap(({ variants }) => variants.map(({ name }) => name));
  const unknownName = variantNames.find((name) => !knownNames.includes(name));
  if (unknownName !== undefined) {
    throw new Error(`--variant "${unknownName}" is not one of ${knownNames.join(', ')}.`);
  }
  return DEVICES.map((device) => ({
    ...device,
    variants: device.variants.filter(({ name }) => variantNames.includes(name)),
  })).filter(({ variants }) => variants.length > 0);
}

async function takeScreenshots(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { only: { type: 'string' }, variant: { type: 'string' }, url: { type: 'string' } },
  });
  const [outputDirectory] = positionals;
  if (!outputDirectory) throw new Error(USAGE);

  const devices = values.variant ? selectDevices(values.variant.split(',')) : DEVICES;
  const jobs = loadScenarios((values.only ?? '').split(',')).flatMap((scenario) =>
    devices
      .filter((device) => scenario.isMainScreen || !device.isForMainScreensOnly)
      .filter((device) => device.isTablet || !scenario.isTabletOnly)
      .map((device) => ({ scenario, device })),
  );
  if (jobs.length === 0) throw new Error('No scenario matches --only and --variant.');

  const appUrl = await startCachingProxy(values.url ?? (await startMetro()), exitWithError);
  const settings = { browser: await launchChromium(), appUrl, outputDirectory };
  let failureCount = 0;

  async function runRemainingJobs(): Promise<void> {
    for (let job = jobs.shift(); job; job = jobs.shift()) {
      const errors = await runScenario(settings, job.scenario, job.device);
      console.log(`${errors.length > 0 ? 'FAIL' : 'ok  '} ${job.device.name}/${job.scenario.name}`);
      new Set(errors).forEach((error) => console.log(error.slice(0, 800).replace(/^/gm, '     ')));
      if (errors.length > 0) failureCount += 1;
    }
  }

  await Promise.all(Array.from({ length: PARALLEL_PAGE_COUNT }, runRemainingJobs));
  await settings.browser.close();
  if (failureCount > 0) throw new Error(`${failureCount} scenario runs failed.`);
}

takeScreenshots().then(() => process.exit(0), exitWithError);
