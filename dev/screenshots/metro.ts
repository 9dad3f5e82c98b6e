import { spawn } from 'node:child_process';
import { setTimeout } from 'node:timers/promises';

const METRO_PORT = 8091;
const POLL_INTERVAL_MS = 500;
const START_TIMEOUT_MS = 120_000;

/** Starts Metro for the dev entry and returns its URL. It stops when this process exits. */
export async function startMetro(): Promise<string> {
  const url = `http://localhost:${METRO_PORT}`;
  const metro = spawn(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'start', 'dev', '--offline', '--port', String(METRO_PORT)],
    {
      env: { ...process.env, BROWSER: 'none', EXPO_UNSTABLE_HEADLESS: '1' },
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );
  process.on('exit', () => metro.kill());

  const deadline = Date.now() + START_TIMEOUT_MS;
  while (metro.exitCode === null && Date.now() < deadline) {
    const response = await fetch(`${url}/status`).catch(() => null);
    if (response?.ok) return url;
    await setTimeout(POLL_INTERVAL_MS);
  }
  throw new Error(`Metro did not start at ${url}.`);
}
