import { readdirSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { launchChromium } from '@/dev/chromium';

import { startCachingProxy } from './caching-proxy';
import { startMetro } from './metro';
import { runScenario } from './run-scenario';
import type { Scenario } from './scenario';
import { type Variant, VARIANTS } from './variants';

const USAGE =
  'Usage: npm run screenshots -- DIRECTORY [--only NAME_PREFIX,...] [--variant NAME,...] [--url METRO_URL]';
const PARALLEL_PAGE_COUNT = 2;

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

function getVariant(name: string): Variant {
  const variant = VARIANTS.find((candidate) => candidate.name === name);
  if (variant) return variant;
  throw new Error(`--variant "${name}" is not one of ${VARIANTS.map((v) => v.name).join(', ')}.`);
}

async function takeScreenshots(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { only: { type: 'string' }, variant: { type: 'string' }, url: { type: 'string' } },
  });
  const [outputDirectory] = positionals;
  if (!outputDirectory) throw new Error(USAGE);

  const variants = values.variant?.split(',').map(getVariant) ?? VARIANTS;
  const jobs = loadScenarios((values.only ?? '').split(',')).flatMap((scenario) =>
    variants
      .filter((variant) => scenario.isMainScreen || !variant.isForMainScreensOnly)
      .map((variant) => ({ scenario, variant })),
  );
  if (jobs.length === 0) throw new Error('No scenario matches --only and --variant.');

  const appUrl = await startCachingProxy(values.url ?? (await startMetro()), exitWithError);
  const settings = { browser: await launchChromium(), appUrl, outputDirectory };
  let failureCount = 0;

  async function runRemainingJobs(): Promise<void> {
    for (let job = jobs.shift(); job; job = jobs.shift()) {
      const errors = await runScenario(settings, job.scenario, job.variant);
      console.log(
        `${errors.length > 0 ? 'FAIL' : 'ok  '} ${job.variant.name}/${job.scenario.name}`,
      );
      new Set(errors).forEach((error) => console.log(error.slice(0, 800).replace(/^/gm, '     ')));
      if (errors.length > 0) failureCount += 1;
    }
  }

  await Promise.all(Array.from({ length: PARALLEL_PAGE_COUNT }, runRemainingJobs));
  await settings.browser.close();
  if (failureCount > 0) throw new Error(`${failureCount} scenario runs failed.`);
}

takeScreenshots().then(() => process.exit(0), exitWithError);
