import { type ReactNode, useCallback, useMemo, useState } from 'react';

import { type ToastApi, ToastContext, type ToastOptions } from '@/context/toast-context';

import { Toast } from './Toast';

interface ToastProviderProps {
  children: ReactNode;
}

export function ToastProvider({ children }: ToastProviderProps): ReactNode {
  const [toast, setToast] = useState<{ id: number; options: ToastOptions } | null>(null);
  const handleDismiss = useCallback(() => setToast(null), []);
  const api = useMemo<ToastApi>(
    () => ({
      showToast: (options) => setToast((current) => ({ id: (current?.id ?? 0) + 1, options })),
    }),
    [],
  );

  return (
    <ToastContext value={api}>
      {children}
      {toast && <Toast key={toast.id} {...toast.options} onDismiss={handleDismiss} />}
    </ToastContext>
  );
}
