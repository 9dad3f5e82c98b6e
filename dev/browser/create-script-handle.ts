import { sql } from 'drizzle-orm';
import { type Href, router } from 'expo-router';

import { runTransaction } from '@/db/transaction';
import { loadSampleData } from '@/dev/sample-data';
import type { Dependencies } from '@/types/dependencies';

import type { AdapterMethod, ScriptHandle } from './script-handle';

type StandIns = Pick<ScriptHandle, 'clock' | 'billing' | 'network' | 'quickActions'>;

function overrideNextCall(target: object, name: string, override: () => unknown): void {
  const original: unknown = Reflect.get(target, name);
  Reflect.set(target, name, () => {
    Reflect.set(target, name, original);
    return override();
  });
}

export function createScriptHandle(dependencies: Dependencies, standIns: StandIns): ScriptHandle {
  function overrideAdapter(method: AdapterMethod, override: () => unknown): void {
    const [adapterName = '', methodName = ''] = method.split('.');
    overrideNextCall(Reflect.get(dependencies, adapterName), methodName, override);
  }

  return {
    ...standIns,
    dependencies,
    loadSampleData: () => void loadSampleData(dependencies),
    navigate: (path) => router.navigate(path as Href),
    executeSql: (statement) =>
      runTransaction(dependencies.database, () =>
        dependencies.database.all<Record<string, unknown>>(sql.raw(statement)),
      ),
    failNextCall: (method) =>
      overrideAdapter(method, () => {
        const error = new Error(`${method} failed on request of a script.`);
        if (method.startsWith('files.')) throw error;
        return Promise.reject(error);
      }),
    hangNextCall: (method) => overrideAdapter(method, () => new Promise(() => undefined)),
    resolveNextCall: (method, result) => overrideAdapter(method, () => Promise.resolve(result)),
  };
}
