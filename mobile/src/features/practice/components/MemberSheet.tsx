import { removeTeamMember, updateTeamMember } from '@vetpractice/contract/practice';
import type { TeamMember } from '@vetpractice/contract/practice';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Text } from '@/components/common';
import { SubmitButton, useSchemaForm } from '@/components/form';
import { confirm, Sheet, showToast } from '@/components/modal';
import { ManagerField, StaffRoleField } from '@/features/auth/components/RoleFields';
import { useStaffPractice, useWrite } from '@/hooks';

interface MemberSheetProps {
  member: TeamMember;
  onClose: () => void;
}

export function MemberSheet({ member, onClose }: MemberSheetProps): ReactElement {
  const { t } = useTranslation();
  const params = { id: useStaffPractice().id, userId: member.id };
  const update = useWrite(updateTeamMember);
  const remove = useWrite(removeTeamMember);
  const form = useSchemaForm({
    schema: updateTeamMember.body,
    defaultValues: { role: member.role, manager: member.manager },
    warnOnLeave: false,
    submit: (body) => update.run({ params, body }),
    onSaved: onClose,
  });

  const askToRemove = async (): Promise<void> => {
    const agreed = await confirm({
      title: t('practice.team.removeQuestion', { name: member.name }),
      message: t('practice.team.removeEffect'),
      confirmLabel: t('common.remove'),
      destructive: true,
    });
    if (!agreed || !(await remove.run({ params })).ok) return;
    onClose();
    showToast(t('practice.team.removed', { name: member.name }), 'good');
  };

  return (
    <Sheet title={member.name} onClose={onClose}>
      <Text color="grey">{member.email}</Text>
      <form.AppField name="role">{() => <StaffRoleField />}</form.AppField>
      <form.AppField name="manager">{() => <ManagerField />}</form.AppField>
      <SubmitButton form={form} label={t('common.save')} />
      <Button
        variant="quietDanger"
        label={t('practice.team.remove')}
        busy={remove.busy}
        onPress={() => void askToRemove()}
      />
    </Sheet>
  );
}
