import Constants from 'expo-constants';
import { Platform } from 'react-native';
import uuid from 'react-native-uuid';

import type { Dependencies } from '@/types/dependencies';

import { AndroidDateTimePicker } from './AndroidDateTimePicker';
import { clipboard } from './clipboard';
import { openDatabase } from './database';
import { filePicker } from './file-picker';
import { fileStore } from './file-store';
import { haptics } from './haptics';
import { IosDateTimePicker } from './IosDateTimePicker';
import { logoPicker } from './logo-picker';
import { mailer } from './mailer';
import { createNetwork } from './network';
import { printer } from './printer';
import { createQuickActions } from './quick-actions';
import { shareSheet } from './share-sheet';
import { tokenStore } from './token-store';
import { WebDocumentView } from './WebDocumentView';

/** Returns the phone's adapters. The entry point chooses the store and the server. */
export function createPlatformDependencies(): Omit<Dependencies, 'billing' | 'serverUrl'> {
  return {
    database: openDatabase(),
    clock: { getNow: () => new Date() },
    createId: () => uuid.v4(),
    files: fileStore,
    filePicker,
    printer,
    shareSheet,
    mailer,
    clipboard,
    logoPicker,
    haptics,
    quickActions: createQuickActions(),
    tokenStore,
    network: createNetwork(),
    WebSocket,
    appVersion: Constants.expoConfig?.version ?? '',
    DocumentView: WebDocumentView,
    DateTimePicker:
      Platform.OS === 'android'
        ? { presentation: 'dialog', Component: AndroidDateTimePicker }
        : { presentation: 'inline', Component: IosDateTimePicker },
  };
}
