import { useState } from 'react';
import type { ReactElement, ReactNode } from 'react';

import { EmailStep } from '../components/EmailStep';
import { VerifyStep } from '../components/VerifyStep';

interface WelcomeScreenProps {
  /** From an invitation link. */
  invitationCode?: string;
  /** Below the first step's button. */
  children?: ReactNode;
}

export function WelcomeScreen({ invitationCode, children }: WelcomeScreenProps): ReactElement {
  const [email, setEmail] = useState('');
  const [codeSent, setCodeSent] = useState(false);

  if (codeSent) {
    return <VerifyStep {...{ email, invitationCode }} onBack={() => setCodeSent(false)} />;
  }
  return (
    <EmailStep
      email={email}
      invited={Boolean(invitationCode)}
      onSent={(address) => {
        setEmail(address);
        setCodeSent(true);
      }}
    >
      {children}
    </EmailStep>
  );
}
