import { useAttemptWrite } from '@/hooks/use-attempt-write';
import { useCloseScreen } from '@/hooks/use-close-screen';
import { useToast } from '@/hooks/use-toast';

/** Returns a function that runs `correct`, and on success shows `message` and closes the screen. */
export function useResolveNotice(): (correct: () => void, message: string) => void {
  const attemptWrite = useAttemptWrite();
  const closeScreen = useCloseScreen();
  const { showToast } = useToast();

  return function resolveNotice(correct, message) {
    if (!attemptWrite(correct)) return;
    showToast({ message });
    closeScreen();
  };
}
