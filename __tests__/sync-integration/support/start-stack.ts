import { type ChildProcess, spawn } from 'node:child_process';
import { createInterface } from 'node:readline';

declare global {
  var stackProcess: ChildProcess;
}

/** Starts the real server and hands its addresses to the test files, in `SYNC_STACK`. */
export default async function startStack() {
  const stackProcess = spawn('poetry', ['-C', 'server', 'run', 'python', '-m', 'dev.stack'], {
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  globalThis.stackProcess = stackProcess;

  process.env.SYNC_STACK = await new Promise<string>((resolve, reject) => {
    createInterface(stackProcess.stdout).once('line', resolve);
    stackProcess.once('error', reject);
    stackProcess.once('exit', (code) => reject(new Error(`dev.stack exited with code ${code}.`)));
  });
}
