import { type ReactNode, useState } from 'react';

import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';

interface SignInFlowProps {
  /** The address of the session that expired, if there is one. */
  expiredEmail?: string;
}

export function SignInFlow({ expiredEmail }: SignInFlowProps): ReactNode {
  const [email, setEmail] = useState(expiredEmail ?? '');
  const [isCodeSent, setIsCodeSent] = useState(false);

  function handleCodeSent(recipient: string): void {
    setEmail(recipient);
    setIsCodeSent(true);
  }

  return isCodeSent ? (
    <CodeStep email={email} onChangeEmail={() => setIsCodeSent(false)} />
  ) : (
    <EmailStep initialEmail={email} isExpired={!!expiredEmail} onCodeSent={handleCodeSent} />
  );
}
