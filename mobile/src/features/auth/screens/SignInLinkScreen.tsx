import { Redirect, router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { SignedOutOnly } from '../components/Guards';
import { OpenAppOffer } from '../components/OpenAppOffer';
import { VerifyStep } from '../components/VerifyStep';

/** The long link waits for a tap, so that a mail scanner that opens it does not use it up. */
export function SignInLinkScreen(): ReactElement {
  const { email, code } = useLocalSearchParams<{ email?: string; code?: string }>();
  if (!email || !code) return <Redirect href="/welcome" />;
  return (
    <SignedOutOnly>
      <VerifyStep
        key={code}
        email={email}
        linkCode={code}
        onBack={() => router.replace('/welcome')}
      >
        <OpenAppOffer path={`sign-in?${new URLSearchParams({ email, code })}`} />
      </VerifyStep>
    </SignedOutOnly>
  );
}
