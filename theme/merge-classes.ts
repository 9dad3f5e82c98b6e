import { type ClassValue, clsx } from 'clsx';
import { extendTailwindMerge } from 'tailwind-merge';

import { FONT_SIZES } from './typography';

// Without the size names, tailwind-merge reads `text-body` as a colour and drops it.
const mergeTailwind = extendTailwindMerge({
  extend: { classGroups: { 'font-size': [{ text: Object.keys(FONT_SIZES) }] } },
});

/** Joins class names. Of two that set the same property, the later one wins. */
export function mergeClasses(...classes: ClassValue[]): string {
  return mergeTailwind(clsx(classes));
}
