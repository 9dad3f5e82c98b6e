import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { readdirSync, readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { promisify } from 'node:util';

interface Stack {
  serverUrl: string;
  mailDirectory: string;
  manageCommand: [string, ...string[]];
  environment: Record<string, string>;
}

export const stack: Stack = JSON.parse(process.env.SYNC_STACK!);

/** Returns the first truthy result of `getValue`. */
export async function waitUntil<T>(getValue: () => T, timeoutMs = 30_000) {
  const deadline = Date.now() + timeoutMs;
  for (;;) {
    const value = getValue();
    if (value) return value;
    if (Date.now() > deadline) throw new Error(`${getValue} stayed falsy for ${timeoutMs} ms.`);
    await sleep(10);
  }
}

export function createEmail() {
  return `${randomUUID()}@example.com`;
}

/** Waits for a mail to `email`, deletes it and returns its code. */
export async function receiveCode(email: string) {
  const file = await waitUntil(() =>
    readdirSync(stack.mailDirectory)
      .map((name) => join(stack.mailDirectory, name))
      .find((path) => JSON.parse(readFileSync(path, 'utf8')).to === email),
  );
  const { body } = JSON.parse(readFileSync(file, 'utf8'));
  rmSync(file);
  return /\b\d{6}\b/.exec(body)![0];
}

export async function runManageCommand(...commandArguments: string[]) {
  const [executable, ...manageArguments] = stack.manageCommand;
  await promisify(execFile)(executable, [...manageArguments, ...commandArguments], {
    env: { ...process.env, ...stack.environment },
  });
}

/** Returns a function that rolls the account's records back to this moment. */
export async function backUpServer(email: string) {
  const file = join(stack.mailDirectory, '..', `${randomUUID()}.snapshot`);
  await runManageCommand('snapshot', 'save', email, file);
  return () => runManageCommand('snapshot', 'restore', email, file);
}
