import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorCode } from '@/api/errors';
import { useDependencies } from '@/context/DependenciesProvider';
import { applyCodeInput, SIGN_IN_CODE_LENGTH } from '@/domain/sign-in-code';
import { usePendingState } from '@/hooks/use-pending-state';
import { useToast } from '@/hooks/use-toast';

import { describeServerError } from './describe-server-error';
import { useAccountActions } from './use-account-actions';
import { useCountdown } from './use-countdown';

const RESEND_DELAY_SECONDS = 30;

interface CodeForm {
  code: string;
  errorMessage: string | undefined;
  isVerifying: boolean;
  isResending: boolean;
  secondsUntilResend: number;
  /** Submits by itself once the code is complete. */
  changeText: (text: string) => void;
  submitCode: () => Promise<void>;
  resendCode: () => Promise<void>;
}

export function useCodeForm(email: string): CodeForm {
  const { t } = useTranslation();
  const { haptics } = useDependencies();
  const { requestCode, verifyCode } = useAccountActions();
  const { showToast } = useToast();
  const countdown = useCountdown(RESEND_DELAY_SECONDS);
  const [code, setCode] = useState('');
  const [errorMessage, setErrorMessage] = useState<string>();
  const [isVerifying, trackVerifying] = usePendingState();
  const [isResending, trackResending] = usePendingState();

  async function verifyCompleteCode(completeCode: string): Promise<void> {
    setErrorMessage(undefined);
    try {
      await trackVerifying(() => verifyCode(email, completeCode));
      haptics.notifySuccess();
    } catch (error) {
      setErrorMessage(describeServerError(error));
      // After any other failure the same code may still work.
      if (getErrorCode(error)?.startsWith('code_')) setCode('');
    }
  }

  function changeText(text: string): void {
    const nextCode = applyCodeInput(code, text);
    if (isVerifying || nextCode === code) return;
    setCode(nextCode);
    setErrorMessage(undefined);
    if (nextCode.length === SIGN_IN_CODE_LENGTH) void verifyCompleteCode(nextCode);
  }

  async function submitCode(): Promise<void> {
    if (code.length === SIGN_IN_CODE_LENGTH) await verifyCompleteCode(code);
    else setErrorMessage(t('account.code.incomplete'));
  }

  async function resendCode(): Promise<void> {
    setErrorMessage(undefined);
    try {
      await trackResending(() => requestCode(email));
      setCode('');
      countdown.restart();
      showToast({ message: t('account.code.resent'), tone: 'success' });
    } catch (error) {
      setErrorMessage(describeServerError(error));
    }
  }

  return {
    code,
    errorMessage,
    isVerifying,
    isResending,
    secondsUntilResend: countdown.remainingSeconds,
    changeText,
    submitCode,
    resendCode,
  };
}
