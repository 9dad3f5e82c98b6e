import type { FakeBilling, FakeBillingState } from '@/dev/fake-billing';
import type { SettableClock } from '@/dev/stand-ins/clock';
import type { SettableNetwork } from '@/dev/stand-ins/network';
import type { TriggerableQuickActions } from '@/dev/stand-ins/quick-actions';
import type { Dependencies } from '@/types/dependencies';

type Adapters = Pick<
  Dependencies,
  'printer' | 'shareSheet' | 'mailer' | 'filePicker' | 'logoPicker' | 'billing' | 'files'
>;

/** Such as `printer.printToPdf`. */
export type AdapterMethod = {
  [Name in keyof Adapters]: `${Name}.${keyof Adapters[Name] & string}`;
}[keyof Adapters];

/** Set as `window.notuurDevOptions` before the bundle loads. */
export interface ScriptOptions {
  now?: string;
  database?: 'empty' | 'sample';
  billingState?: FakeBillingState;
  serverUrl?: string;
  fontScale?: number;
  /** Makes the migration of an `empty` database fail. */
  failsMigration?: boolean;
}

/** Available as `window.notuurDev` to scripts that drive the browser. */
export interface ScriptHandle {
  dependencies: Dependencies;
  clock: SettableClock;
  billing: FakeBilling;
  network: SettableNetwork;
  quickActions: TriggerableQuickActions;
  loadSampleData(): void;
  navigate(path: string): void;
  /** Runs `sql` in a write transaction, so that screens update, and returns its rows. */
  executeSql(sql: string): Record<string, unknown>[];
  /** The three overrides apply to the next call only. */
  failNextCall(method: AdapterMethod): void;
  hangNextCall(method: AdapterMethod): void;
  resolveNextCall(method: AdapterMethod, result: unknown): void;
}

declare global {
  interface Window {
    notuurDevOptions?: ScriptOptions;
    notuurDev: ScriptHandle;
  }
}
