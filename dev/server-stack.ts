import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

export interface ServerStack {
  process: ChildProcess;
  /** The line of JSON in which server/dev/stack.py gives its addresses. */
  description: string;
}

/** Starts the real server on loopback, with a throwaway database. */
export function startServerStack(): Promise<ServerStack> {
  const process = spawn('poetry', ['-C', 'server', 'run', 'python', '-m', 'dev.stack'], {
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  return new Promise((resolve, reject) => {
    createInterface(process.stdout).once('line', (description) =>
      resolve({ process, description }),
    );
    process.once('error', reject);
    process.once('exit', (code) => reject(new Error(`dev.stack exited with code ${code}.`)));
  });
}

export async function stopServerStack({ process }: ServerStack): Promise<void> {
  if (process.kill('SIGTERM')) await once(process, 'exit');
}
