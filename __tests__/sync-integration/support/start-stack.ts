// Jest loads this file without moduleNameMapper, so the path is relative.
import { startServerStack, type ServerStack } from '../../../dev/server-stack';

declare global {
  var serverStack: ServerStack;
}

/** Starts the real server and hands its addresses to the test files, in `SYNC_STACK`. */
export default async function startStack() {
  globalThis.serverStack = await startServerStack();
  process.env.SYNC_STACK = globalThis.serverStack.description;
}
