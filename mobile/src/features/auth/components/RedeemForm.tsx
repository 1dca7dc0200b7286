import { redeemInvitation } from '@vetpractice/contract/auth';
import type { PracticeLink } from '@vetpractice/contract/auth';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SubmitButton, useSchemaForm } from '@/components/form';
import { showToast } from '@/components/modal';
import { useUser, useWrite } from '@/hooks';
import { errorText, hasCode } from '@/services/api';
import { updateSessionUser } from '@/services/session';

interface RedeemFormProps {
  invitationCode?: string;
  onJoined: (link: PracticeLink) => void;
}

/** Links the signed-in user to a further practice. */
export function RedeemForm({ invitationCode = '', onJoined }: RedeemFormProps): ReactElement {
  const { t } = useTranslation();
  const user = useUser();
  const redeem = useWrite(redeemInvitation, { quiet: true });
  const form = useSchemaForm({
    schema: redeemInvitation.body,
    defaultValues: { invitationCode },
    warnOnLeave: false,
    errorFields: { invalid_invitation: 'invitationCode' },
    submit: async (body) => {
      const result = await redeem.run({ body });
      if (!result.ok && result.error && !hasCode(result.error, 'offline', 'invalid_invitation')) {
        showToast(errorText(result.error), 'bad');
      }
      return result;
    },
    onSaved: (link) => {
      // The guards must know the new role before the next page opens.
      const others = user.links.filter((other) => other.practiceId !== link.practiceId);
      updateSessionUser({ ...user, links: [...others, link] });
      showToast(t('auth.joined', { practice: link.practice.name }), 'good');
      onJoined(link);
    },
  });

  return (
    <>
      <form.AppField name="invitationCode">
        {(field) => (
          <field.TextField
            label={t('auth.invitationCode')}
            help={t('auth.invitationFor', { email: user.email })}
            kind="code"
            submits
          />
        )}
      </form.AppField>
      <SubmitButton form={form} label={t('auth.join')} />
    </>
  );
}
