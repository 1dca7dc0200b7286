import { because } from '@vetpractice/contract/api';
import {
  invitationCodeSchema,
  personNameSchema,
  requestCode,
  SIGN_IN_CODE_LENGTH,
  verifyCode,
} from '@vetpractice/contract/auth';
import { useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Callout } from '@/components/common';
import { SubmitButton, useSchemaForm } from '@/components/form';
import { Inline, WelcomePage } from '@/components/layout';
import { showToast } from '@/components/modal';
import { useWrite } from '@/hooks';
import { currentLanguage } from '@/locales';
import { errorText, hasCode } from '@/services/api';
import { startSession } from '@/services/session';

import { useSignInOnline } from '../hooks/useSignInOnline';
import { MobileNumberField, OwnNameField } from './ContactFields';

const returningSchema = verifyCode.body.pick({ email: true, code: true }).extend({
  code: verifyCode.body.shape.code.refine(
    (code) => code.length >= SIGN_IN_CODE_LENGTH,
    because('code_incomplete', 'Enter all 6 digits'),
  ),
});
const joiningSchema = returningSchema.extend({
  invitationCode: invitationCodeSchema.min(1),
  name: personNameSchema,
  phone: verifyCode.body.shape.phone,
});

interface VerifyStepProps {
  email: string;
  /** From a sign-in link, in place of the 6 digits. */
  linkCode?: string;
  invitationCode?: string;
  onBack: () => void;
  children?: ReactNode;
}

export function VerifyStep({
  email,
  linkCode,
  invitationCode,
  onBack,
  children,
}: VerifyStepProps): ReactElement {
  const { t } = useTranslation();
  const online = useSignInOnline();
  const [joining, setJoining] = useState(Boolean(invitationCode));
  const [unknownAddress, setUnknownAddress] = useState(false);
  const verify = useWrite(verifyCode, { quiet: true });
  const resend = useWrite(requestCode);

  const form = useSchemaForm({
    schema: joining ? joiningSchema : returningSchema,
    defaultValues: {
      email,
      code: linkCode ?? '',
      invitationCode: invitationCode ?? '',
      name: '',
      phone: '',
    },
    warnOnLeave: false,
    errorFields: { wrong_code: 'code', ...(joining && { invalid_invitation: 'invitationCode' }) },
    submit: async (body) => {
      const result = await verify.run({ body: { ...body, language: currentLanguage() } });
      if (result.ok) await startSession(result.reply.token, result.reply.user);
      else if (hasCode(result.error, 'invalid_invitation') && !joining) {
        setJoining(true);
        setUnknownAddress(true);
      }
      return result;
    },
  });

  const sendAgain = async (): Promise<void> => {
    const result = await resend.run({ body: { email, language: currentLanguage() } });
    if (!result.ok) return;
    form.resetField('code');
    showToast(t('auth.sentAgain'), 'good');
  };

  const besideFields = ['offline', 'invalid_invitation', ...(linkCode ? [] : ['wrong_code'])];
  const refusal = hasCode(verify.error, ...besideFields) ? null : verify.error;

  return (
    <WelcomePage
      title={t(linkCode ? 'auth.linkTitle' : 'auth.codeTitle')}
      message={t(linkCode ? 'auth.linkIntro' : 'auth.codeIntro', { email })}
    >
      {!linkCode && (
        <form.AppField name="code">
          {(field) => <field.CodeField label={t('auth.code')} autoFocus submits={!joining} />}
        </form.AppField>
      )}
      {unknownAddress && <Callout message={t('auth.newHere')} />}
      {joining && (
        <>
          <form.AppField name="invitationCode">
            {(field) => <field.TextField label={t('auth.invitationCode')} kind="code" />}
          </form.AppField>
          <form.AppField name="name">{() => <OwnNameField />}</form.AppField>
          <form.AppField name="phone">{() => <MobileNumberField submits />}</form.AppField>
        </>
      )}
      {refusal && (
        <Callout
          tone="bad"
          message={refusal.code === 'wrong_code' ? t('auth.linkExpired') : errorText(refusal)}
        />
      )}
      <SubmitButton
        form={form}
        label={t(joining ? 'auth.join' : 'auth.signIn')}
        disabled={!online}
      />
      {!unknownAddress && (
        <Button
          variant="outline"
          label={t(joining ? 'auth.noInvitation' : 'auth.haveInvitation')}
          onPress={() => setJoining(!joining)}
        />
      )}
      {children}
      <Inline justify="center">
        {!linkCode && (
          <Button
            compact
            variant="quiet"
            label={t('auth.sendAgain')}
            busy={resend.busy}
            onPress={() => void sendAgain()}
          />
        )}
        <Button
          compact
          variant="quiet"
          label={t(linkCode ? 'auth.startAgain' : 'auth.otherAddress')}
          onPress={onBack}
        />
      </Inline>
    </WelcomePage>
  );
}
