// Jest loads this file without moduleNameMapper, so the path is relative.
import { stopServerStack } from '../../../dev/server-stack';

export default function stopStack() {
  return stopServerStack(globalThis.serverStack);
}
