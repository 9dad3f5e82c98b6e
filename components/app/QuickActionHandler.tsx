import { useQuickActions } from '@/hooks/use-quick-actions';

/** A component of its own, because the hook re-renders its caller when the timer changes. */
export function QuickActionHandler(): null {
  useQuickActions();
  return null;
}
