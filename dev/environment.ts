import type { Dependencies } from '@/types/dependencies';

import type { FakeBilling } from './fake-billing';
import type { SettableNetwork } from './stand-ins/network';
import type { TriggerableQuickActions } from './stand-ins/quick-actions';

export const DEV_SERVER_PORT = 8000;

export interface DevEnvironment {
  dependencies: Dependencies;
  billing: FakeBilling;
  /** The stand-ins that the dev menu controls. A phone has the real adapters instead. */
  standIns?: { network: SettableNetwork; quickActions: TriggerableQuickActions };
  isMenuHidden?: boolean;
}
