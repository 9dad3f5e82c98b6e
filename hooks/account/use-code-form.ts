import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDependencies } from '@/context/DependenciesProvider';
import { applyCodeInput, SIGN_IN_CODE_LENGTH } from '@/domain/sign-in-code';
import { useToast } from '@/hooks/use-toast';
import { getErrorCode } from '@/services/account/errors';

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
  submit: () => Promise<void>;
  resend: () => Promise<void>;
}

export function useCodeForm(email: string): CodeForm {
  const { t } = useTranslation();
  const { haptics } = useDependencies();
  const { requestCode, verifyCode } = useAccountActions();
  const { showToast } = useToast();
  const countdown = useCountdown(RESEND_DELAY_SECONDS);
  const [code, setCode] = useState('');
  const [errorMessage, setErrorMessage] = useState<string>();
  const [isVerifying, setIsVerifying] = useState(false);
  const [isResending, setIsResending] = useState(false);

  async function verify(completeCode: string): Promise<void> {
    setErrorMessage(undefined);
    setIsVerifying(true);
    try {
      await verifyCode(email, completeCode);
      haptics.notifySuccess();
    } catch (error) {
      setErrorMessage(describeServerError(error));
      // After any other failure the same code may still work.
      if (getErrorCode(error)?.startsWith('code_')) setCode('');
    } finally {
      setIsVerifying(false);
    }
  }

  function changeText(text: string): void {
    const nextCode = applyCodeInput(code, text);
    if (isVerifying || nextCode === code) return;
    setCode(nextCode);
    setErrorMessage(undefined);
    if (nextCode.length === SIGN_IN_CODE_LENGTH) void verify(nextCode);
  }

  async function submit(): Promise<void> {
    if (code.length === SIGN_IN_CODE_LENGTH) await verify(code);
    else setErrorMessage(t('account.code.incomplete'));
  }

  async function resend(): Promise<void> {
    setErrorMessage(undefined);
    setIsResending(true);
    try {
      await requestCode(email);
      setCode('');
      countdown.restart();
      showToast({ message: t('account.code.resent'), tone: 'success' });
    } catch (error) {
      setErrorMessage(describeServerError(error));
    } finally {
      setIsResending(false);
    }
  }

  return {
    code,
    errorMessage,
    isVerifying,
    isResending,
    secondsUntilResend: countdown.remainingSeconds,
    changeText,
    submit,
    resend,
  };
}
