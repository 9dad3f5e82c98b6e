import { once } from 'node:events';

export default async function stopStack() {
  if (globalThis.stackProcess.kill('SIGTERM')) await once(globalThis.stackProcess, 'exit');
}
