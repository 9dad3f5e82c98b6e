import { randomUUID } from 'node:crypto';

import { createElement } from 'react';

import { migrateDatabase } from '@/db/migrate';
import { createFakeBilling } from '@/dev/fake-billing';
import { createSettableClock } from '@/dev/stand-ins/clock';
import { openMemoryDatabase } from '@/dev/stand-ins/database';
import { createMemoryFileStore } from '@/dev/stand-ins/file-store';
import { createSettableNetwork } from '@/dev/stand-ins/network';
import { createHtmlPrinter, loadStubFonts } from '@/dev/stand-ins/printer';
import { createTriggerableQuickActions } from '@/dev/stand-ins/quick-actions';
import { createRecorders } from '@/dev/stand-ins/recorders';
import type { Dependencies } from '@/types/dependencies';
import type { DateTimePickerProps, DocumentViewProps } from '@/types/platform';

import { createStubSocketClass } from './stub-socket';

export const DEFAULT_NOW = '2026-03-10T09:00:00.000Z';

// Host elements that expose their props: `props.html`, and `fireEvent(picker, 'change', value)`.
function DocumentView(props: DocumentViewProps) {
  return createElement('DocumentView', { ...props, testID: 'document-view' });
}

function DateTimePicker(props: DateTimePickerProps) {
  return createElement('DateTimePicker', { ...props, testID: 'date-time-picker' });
}

/** Returns a migrated, empty SQLite database and a recording stand-in for each adapter. */
export async function createTestDependencies({ now = DEFAULT_NOW }: { now?: Date | string } = {}) {
  const database = await openMemoryDatabase();
  await migrateDatabase(database);
  const clock = createSettableClock(now);
  const files = createMemoryFileStore();

  return {
    ...createRecorders(),
    database,
    clock,
    createId: (): string => randomUUID(),
    files,
    printer: createHtmlPrinter(files, loadStubFonts),
    quickActions: createTriggerableQuickActions(),
    network: createSettableNetwork(),
    WebSocket: createStubSocketClass(),
    billing: createFakeBilling({ clock }),
    serverUrl: 'http://127.0.0.1:8000',
    appVersion: '1.0.0',
    DocumentView,
    DateTimePicker: {
      presentation: 'inline',
      Component: DateTimePicker,
    } as Dependencies['DateTimePicker'],
  } satisfies Dependencies;
}

export type TestDependencies = Awaited<ReturnType<typeof createTestDependencies>>;
