import type { ReactNode } from 'react';

import { useConfirmDiscard } from '@/hooks/use-confirm-discard';

import { Sheet } from './Sheet';

interface FormSheetProps {
  title: string;
  isDirty: boolean;
  onClose: () => void;
  footer: ReactNode;
  children: ReactNode;
}

/** An open sheet that asks before it discards typed text. */
export function FormSheet({ isDirty, onClose, ...props }: FormSheetProps): ReactNode {
  const confirmDiscard = useConfirmDiscard();

  async function handleClose(): Promise<void> {
    if (!isDirty || (await confirmDiscard())) onClose();
  }

  return <Sheet isOpen onClose={handleClose} {...props} />;
}
