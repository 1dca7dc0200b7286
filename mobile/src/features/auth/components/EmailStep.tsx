import { requestCode } from '@vetpractice/contract/auth';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Callout } from '@/components/common';
import { SubmitButton, useSchemaForm } from '@/components/form';
import { WelcomePage } from '@/components/layout';
import { useWrite } from '@/hooks';
import { currentLanguage } from '@/locales';

import { useSignInOnline } from '../hooks/useSignInOnline';

interface EmailStepProps {
  email: string;
  invited: boolean;
  onSent: (email: string) => void;
  children?: ReactNode;
}

export function EmailStep({ email, invited, onSent, children }: EmailStepProps): ReactElement {
  const { t } = useTranslation();
  const online = useSignInOnline();
  const send = useWrite(requestCode);
  const form = useSchemaForm({
    schema: requestCode.body,
    defaultValues: { email },
    warnOnLeave: false,
    submit: async (body) => {
      const result = await send.run({ body: { ...body, language: currentLanguage() } });
      if (result.ok) onSent(body.email);
      return result;
    },
  });

  return (
    <WelcomePage
      title={t(invited ? 'auth.invitedTitle' : 'auth.title')}
      message={t(invited ? 'auth.invitedIntro' : 'auth.intro')}
    >
      <form.AppField name="email">
        {(field) => (
          <field.TextField label={t('auth.email')} kind="email" autoComplete="email" submits />
        )}
      </form.AppField>
      {!online && <Callout icon="cloud-offline-outline" message={t('auth.needsConnection')} />}
      <SubmitButton form={form} label={t('auth.sendCode')} disabled={!online} />
      {children}
    </WelcomePage>
  );
}
