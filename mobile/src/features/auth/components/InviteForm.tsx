import { createInvitation } from '@vetpractice/contract/auth';
import type { Role } from '@vetpractice/contract/auth';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SubmitButton, useSchemaForm } from '@/components/form';
import { showToast } from '@/components/modal';
import { useStaffPractice, useWrite } from '@/hooks';

import { ManagerField, StaffRoleField } from './RoleFields';

interface InviteFormProps {
  /** Asks for a role too. */
  forTeam?: boolean;
  /** The client whose pets the account will get. */
  clientId?: string;
  email?: string | null;
  onSent?: () => void;
}

export function InviteForm({ forTeam, clientId, email, onSent }: InviteFormProps): ReactElement {
  const { t } = useTranslation();
  const practiceId = useStaffPractice().id;
  const invite = useWrite(createInvitation);
  const role: Role = forTeam ? 'staff' : 'owner';
  const form = useSchemaForm({
    schema: createInvitation.body,
    defaultValues: { email: email ?? '', role, manager: false },
    warnOnLeave: false,
    submit: (body) => invite.run({ body: { ...body, practiceId, clientId } }),
    onSaved: (invitation) => {
      showToast(t('auth.invite.sent', { email: invitation.email }), 'good');
      form.reset();
      onSent?.();
    },
  });

  return (
    <>
      <form.AppField name="email">
        {(field) => (
          <field.TextField label={t('auth.email')} kind="email" autoComplete="off" submits />
        )}
      </form.AppField>
      {forTeam && (
        <>
          <form.AppField name="role">{() => <StaffRoleField />}</form.AppField>
          <form.AppField name="manager">{() => <ManagerField />}</form.AppField>
        </>
      )}
      <SubmitButton form={form} label={t('auth.invite.send')} />
    </>
  );
}
