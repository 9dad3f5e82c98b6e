import { createContext } from 'react';

export interface DialogOption<Value> {
  value: Value;
  label: string;
  variant?: 'primary' | 'secondary' | 'danger';
}

export interface DialogQuestion<Value> {
  title: string;
  message?: string;
  options: DialogOption<Value>[];
  cancelLabel?: string;
}

/** Resolves to the chosen option's value, or to `null` when the user cancels. */
export type AskQuestion = <Value>(question: DialogQuestion<Value>) => Promise<Value | null>;

export const DialogContext = createContext<AskQuestion>(() => {
  throw new Error('useDialog requires a DialogProvider ancestor.');
});
