import { useContext } from 'react';

import { type ToastApi, ToastContext } from '@/context/toast-context';

export function useToast(): ToastApi {
  return useContext(ToastContext);
}
