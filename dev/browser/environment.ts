import Constants from 'expo-constants';
import { Dimensions } from 'react-native';

import { migrateDatabase } from '@/db/migrate';
import { DEV_SERVER_PORT, type DevEnvironment } from '@/dev/environment';
import { createFakeBilling } from '@/dev/fake-billing';
import { loadSampleData } from '@/dev/sample-data';
import { createSettableClock } from '@/dev/stand-ins/clock';
import { createMemoryFileStore } from '@/dev/stand-ins/file-store';
import { createSettableNetwork } from '@/dev/stand-ins/network';
import { createHtmlPrinter } from '@/dev/stand-ins/printer';
import { createTriggerableQuickActions } from '@/dev/stand-ins/quick-actions';
import type { Dependencies } from '@/types/dependencies';
import type { TokenStore } from '@/types/platform';

import { createScriptHandle } from './create-script-handle';
import { openBrowserDatabase } from './database';
import { fetchDocumentFonts } from './fonts';
import { FrameDocumentView } from './FrameDocumentView';
import { InputDateTimePicker } from './InputDateTimePicker';
import { browserMailer } from './mailer';
import { browserFilePicker, browserLogoPicker } from './pickers';
import type { ScriptOptions } from './script-handle';
import { createBrowserShareSheet } from './share-sheet';

/** The router drops `?device=` on navigation, so the window's session remembers it. */
function getDeviceName(): string {
  const requestedName = new URLSearchParams(location.search).get('device');
  if (requestedName) sessionStorage.setItem('device', requestedName);
  return sessionStorage.getItem('device') ?? 'default';
}

function createBrowserTokenStore(deviceName: string): TokenStore {
  const key = `token:${deviceName}`;
  return {
    getToken: async () => localStorage.getItem(key),
    setToken: async (token) => localStorage.setItem(key, token),
    deleteToken: async () => localStorage.removeItem(key),
  };
}

async function applyScriptOptions(
  dependencies: Dependencies,
  options: ScriptOptions,
): Promise<void> {
  const { database, failsMigration, fontScale } = options;
  if (database === 'sample') {
    await migrateDatabase(dependencies.database);
    loadSampleData(dependencies);
  }
  // The first migration creates a table of this name.
  if (failsMigration) dependencies.database.run('CREATE TABLE clients (id)');
  if (fontScale) {
    const getDimensions = Dimensions.get.bind(Dimensions);
    Dimensions.get = (name) => Object.assign(getDimensions(name), { fontScale });
  }
}

export async function createBrowserEnvironment(): Promise<DevEnvironment> {
  const options = window.notuurDevOptions;
  const deviceName = getDeviceName();
  const clock = createSettableClock(options?.now);
  const files = createMemoryFileStore();
  const billing = createFakeBilling({ clock, state: options?.billingState });
  const network = createSettableNetwork();
  const quickActions = createTriggerableQuickActions();

  const dependencies: Dependencies = {
    database: await openBrowserDatabase(deviceName),
    clock,
    createId: () => crypto.randomUUID(),
    files,
    filePicker: browserFilePicker,
    printer: createHtmlPrinter(files, fetchDocumentFonts),
    shareSheet: createBrowserShareSheet(files),
    mailer: browserMailer,
    clipboard: { copyText: (text) => navigator.clipboard.writeText(text) },
    logoPicker: browserLogoPicker,
    haptics: { notifySuccess: () => undefined },
    quickActions,
    tokenStore: createBrowserTokenStore(deviceName),
    network,
    WebSocket,
    billing,
    serverUrl: options?.serverUrl ?? `http://${location.hostname}:${DEV_SERVER_PORT}`,
    appVersion: Constants.expoConfig?.version ?? '',
    DocumentView: FrameDocumentView,
    DateTimePicker: { presentation: 'inline', Component: InputDateTimePicker },
  };

  if (options) await applyScriptOptions(dependencies, options);
  window.notuurDev = createScriptHandle(dependencies, { clock, billing, network, quickActions });

  return {
    dependencies,
    billing,
    standIns: { network, quickActions },
    isMenuHidden: options !== undefined,
  };
}
