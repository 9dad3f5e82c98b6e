import type { Database } from './database';
import type { Billing } from './billing';
import type {
  Clipboard,
  Clock,
  DocumentView,
  DateTimePicker,
  FileStore,
  FilePicker,
  Haptics,
  LogoPicker,
  Mailer,
  Network,
  Printer,
  QuickActions,
  ShareSheet,
  SocketConstructor,
  TokenStore,
} from './platform';

/** Everything outside the app's own code. An entry point builds it for the root component. */
export interface Dependencies {
  database: Database;
  clock: Clock;
  createId: () => string;
  files: FileStore;
  filePicker: FilePicker;
  printer: Printer;
  shareSheet: ShareSheet;
  mailer: Mailer;
  clipboard: Clipboard;
  logoPicker: LogoPicker;
  haptics: Haptics;
  quickActions: QuickActions;
  tokenStore: TokenStore;
  network: Network;
  WebSocket: SocketConstructor;
  billing: Billing;
  /** The server's base URL, without a trailing slash. */
  serverUrl: string;
  appVersion: string;
  DocumentView: DocumentView;
  DateTimePicker: DateTimePicker;
}

/** What a use case needs to write records. */
export type WriteContext = Pick<Dependencies, 'database' | 'clock' | 'createId'>;

/** What a use case needs to call the server. */
export type ServerContext = WriteContext & Pick<Dependencies, 'tokenStore' | 'serverUrl'>;
