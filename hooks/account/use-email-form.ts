import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { type Control, useForm } from 'react-hook-form';

import { getErrorCode } from '@/api/errors';
import { emailFormSchema, type EmailFormValues } from '@/domain/schemas/email';

import { describeServerError } from './describe-server-error';
import { useAccountActions } from './use-account-actions';

interface EmailForm {
  control: Control<EmailFormValues, unknown, { email: string }>;
  submitEmail: () => Promise<void>;
  isSubmitting: boolean;
  /** The message for any failure other than an invalid address. */
  failureMessage: string | null;
}

export function useEmailForm(initialEmail: string, onCodeSent: (email: string) => void): EmailForm {
  const { requestCode } = useAccountActions();
  const [failureMessage, setFailureMessage] = useState<string | null>(null);
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(emailFormSchema),
    defaultValues: { email: initialEmail },
  });

  async function sendCode({ email }: { email: string }): Promise<void> {
    try {
      await requestCode(email);
      onCodeSent(email);
    } catch (error) {
      if (getErrorCode(error) === 'invalid') {
        setError('email', { message: 'validation.emailInvalid' });
      } else setFailureMessage(describeServerError(error));
    }
  }

  async function submitEmail(): Promise<void> {
    // A second request would invalidate the code of the first.
    if (formState.isSubmitting) return;
    setFailureMessage(null);
    await handleSubmit(sendCode)();
  }

  return { control, submitEmail, isSubmitting: formState.isSubmitting, failureMessage };
}
