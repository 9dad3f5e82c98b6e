import { useQuickActions } from '@/hooks/use-quick-actions';

/** A component of its own, because the hook renders its caller again after every commit. */
export function QuickActionHandler(): null {
  useQuickActions();
  return null;
}
