import type { ComponentType } from 'react';

import type { Logo } from './records';

export type Unsubscribe = () => void;

export interface Clock {
  getNow(): Date;
}

/** A file in the export directory, a cache that the system may clear. */
export interface ExportFile {
  uri: string;
  name: string;
  mimeType: string;
}

export interface ExportWriter {
  write(chunk: Uint8Array): void;
  close(): ExportFile;
  /** Closes and deletes the partial file. */
  abort(): void;
}

export interface FileStore {
  /** Creates a file in the export directory, replacing one of the same `name`. */
  createExport(name: string, mimeType: string): ExportWriter;
  readBytes(file: ExportFile): Promise<Uint8Array>;
  deleteExport(file: ExportFile): void;
  /** Deletes every exported file, and the copies that the pickers and the printer cached. */
  deleteCachedFiles(): void;
}

export interface PickedFile {
  name: string;
  byteCount: number;
  /** Returns up to `length` bytes from `offset`, so that a large file need not fit in memory. */
  readBytes(offset: number, length: number): Uint8Array;
}

export interface FilePicker {
  /** Resolves to `null` when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
}

/** The documents' font files, as base64 TrueType. */
export interface DocumentFonts {
  regular: string;
  semibold: string;
}

export interface Printer {
  loadFonts(): Promise<DocumentFonts>;
  /** Prints self-contained `html` to an A4 PDF called `name` in the export directory. */
  printToPdf(html: string, name: string): Promise<ExportFile>;
}

export interface ShareSheet {
  /** Resolves when the sheet closes. The system does not report whether the user cancelled. */
  shareFile(file: ExportFile): Promise<void>;
}

export interface MailMessage {
  recipient: string;
  subject: string;
  body: string;
  attachment: ExportFile;
}

/** Android does not report whether the user sent the mail, so its result is `unknown`. */
export type MailResult = 'sent' | 'cancelled' | 'unknown';

export interface Mailer {
  isAvailable(): Promise<boolean>;
  composeMail(message: MailMessage): Promise<MailResult>;
}

export interface Clipboard {
  copyText(text: string): Promise<void>;
}

export type LogoPickResult =
  ({ status: 'picked' } & Omit<Logo, 'hash'>) | { status: 'cancelled' | 'permissionDenied' };

export interface LogoPicker {
  /** Picks a photo and scales it down to `maxWidth` pixels, keeping transparency. */
  pickLogo(maxWidth: number): Promise<LogoPickResult>;
}

export interface Haptics {
  notifySuccess(): void;
}

export type QuickActionId = 'newEntry' | 'timer' | 'newInvoice';

export interface QuickActions {
  setActions(actions: { id: QuickActionId; title: string }[]): void;
  /** Also reports the action that launched the app, once. */
  subscribe(listener: (id: QuickActionId) => void): Unsubscribe;
}

export interface TokenStore {
  getToken(): Promise<string | null>;
  setToken(token: string): Promise<void>;
  deleteToken(): Promise<void>;
}

export interface Network {
  /** Reports the current state and every change. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

/** The part of a WebSocket that the change signal needs. */
export interface Socket {
  addEventListener(type: 'open' | 'message' | 'error', listener: () => void): void;
  addEventListener(type: 'close', listener: (event: { code?: number }) => void): void;
  close(): void;
}

export type SocketConstructor = new (url: string, protocols: string[]) => Socket;

export interface DocumentViewProps {
  /** Self-contained HTML. It is shown with JavaScript and navigation off. */
  html: string;
  accessibilityLabel: string;
}

export type DocumentView = ComponentType<DocumentViewProps>;

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  /** An `IsoDate` or a `ClockTime`, according to `mode`. */
  value: string;
  colorScheme: 'light' | 'dark';
  onChange: (value: string) => void;
  /** Called by a `dialog` picker when it closes, after `onChange` if the user confirmed. */
  onDismiss: () => void;
}

export interface DateTimePicker {
  /** A `dialog` opens itself when mounted (Android). An `inline` picker needs a sheet around it. */
  presentation: 'dialog' | 'inline';
  Component: ComponentType<DateTimePickerProps>;
}
