import { type ReactNode, useCallback, useRef, useState } from 'react';

import { DialogContext, type DialogQuestion } from '@/context/dialog-context';

import { Dialog } from './Dialog';

interface DialogProviderProps {
  children: ReactNode;
}

interface DialogRequest {
  id: number;
  question: DialogQuestion<unknown>;
  resolve: (optionIndex: number | null) => void;
}

/** Shows questions one at a time, in the order in which they were asked. */
export function DialogProvider({ children }: DialogProviderProps): ReactNode {
  const [requests, setRequests] = useState<DialogRequest[]>([]);
  const nextId = useRef(0);
  const [activeRequest] = requests;

  const askQuestion = useCallback(async <Value,>(question: DialogQuestion<Value>) => {
    const id = nextId.current++;
    const optionIndex = await new Promise<number | null>((resolve) => {
      setRequests((current) => [...current, { id, question, resolve }]);
    });
    if (optionIndex === null) return null;
    return question.options[optionIndex]?.value ?? null;
  }, []);

  function handleAnswer(optionIndex: number | null): void {
    setRequests((current) => current.filter((request) => request !== activeRequest));
    activeRequest?.resolve(optionIndex);
  }

  return (
    <DialogContext value={askQuestion}>
      {children}
      {activeRequest && (
        <Dialog key={activeRequest.id} question={activeRequest.question} onAnswer={handleAnswer} />
      )}
    </DialogContext>
  );
}
