import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common';
import { goBack, WelcomePage } from '@/components/layout';
import { useSession } from '@/services/session';
import { signOut } from '@/services/signOut';

import { SignedOutOnly } from '../components/Guards';
import { OpenAppOffer } from '../components/OpenAppOffer';
import { RedeemForm } from '../components/RedeemForm';
import { enterPractice } from '../services/landing';
import { WelcomeScreen } from './WelcomeScreen';

/** Where an invitation link lands, whether or not someone is signed in. */
export function InvitationScreen(): ReactElement {
  const { t } = useTranslation();
  const { code } = useLocalSearchParams<{ code: string }>();
  const signedIn = useSession((session) => session.user !== null);
  // Whoever signs in on this page has used the invitation by doing so.
  const [signsInHere, setSignsInHere] = useState(!signedIn);
  if (!signedIn && !signsInHere) setSignsInHere(true);

  const offer = <OpenAppOffer path={`invite/${encodeURIComponent(code)}`} />;
  if (signsInHere || !signedIn) {
    return (
      <SignedOutOnly>
        <WelcomeScreen key={code} invitationCode={code}>
          {offer}
        </WelcomeScreen>
      </SignedOutOnly>
    );
  }
  return (
    <WelcomePage title={t('auth.invitedTitle')} message={t('auth.addPractice')}>
      <RedeemForm key={code} invitationCode={code} onJoined={enterPractice} />
      {offer}
      <Button variant="outline" label={t('auth.otherAccount')} onPress={() => void signOut()} />
      <Button compact variant="quiet" label={t('auth.notNow')} onPress={() => goBack()} />
    </WelcomePage>
  );
}
