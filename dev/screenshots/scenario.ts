import type { Page } from 'playwright-core';

import type { ScriptOptions } from '@/dev/browser/script-handle';

import type { Device } from './devices';

export interface ScenarioContext {
  page: Page;
  device: Device;
  /** Writes `<scenario name>-<suffix>.png`, or `<scenario name>.png` without a suffix. */
  capture(suffix?: string): Promise<void>;
  navigate(path: string): Promise<void>;
  /** Taps the last visible element with this accessibility label or text. A string matches whole. */
  tap(labelOrText: string | RegExp): Promise<void>;
  /** Replaces the text of the visible input with this accessibility label. */
  fill(label: string | RegExp, text: string): Promise<void>;
  /** Scrolls every visible scroll view to its end. */
  scrollToEnd(): Promise<void>;
  executeSql(sql: string): Promise<Record<string, unknown>[]>;
}

/** A file in scenarios/ exports a list of these as `scenarios`. */
export interface Scenario extends Omit<ScriptOptions, 'fontScale'> {
  name: string;
  database: 'empty' | 'sample';
  /** The route on which the app starts. Defaults to `/`. */
  url?: string;
  /** Adds the narrow and large-text variants. */
  isMainScreen?: boolean;
  /** Skips the phone variants. */
  isTabletOnly?: boolean;
  /** Matches console errors that the scenario provokes. Any other one fails the run. */
  expectedError?: RegExp;
  /** Defaults to one capture of the first screen. */
  run?: (context: ScenarioContext) => Promise<void>;
}
