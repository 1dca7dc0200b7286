import { revokeInvitation } from '@vetpractice/contract/auth';
import type { Invitation } from '@vetpractice/contract/auth';
import { dateAt } from '@vetpractice/contract/time';
import { memo } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, PillButton, Text } from '@/components/common';
import { Column, Inline } from '@/components/layout';
import { confirm, showToast } from '@/components/modal';
import { useFormat, useStaffPractice, useWrite } from '@/hooks';

export const InvitationCard = memo(function InvitationCard({
  invitation: { id, email, code, role, expiresAt },
}: {
  invitation: Invitation;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { offsets } = useStaffPractice();
  const revoke = useWrite(revokeInvitation);

  const askToRevoke = async (): Promise<void> => {
    const agreed = await confirm({
      title: t('auth.invite.revokeQuestion'),
      message: t('auth.invite.revokeEffect', { email }),
      confirmLabel: t('auth.invite.revoke'),
      destructive: true,
    });
    if (agreed && (await revoke.run({ params: { id } })).ok) {
      showToast(t('auth.invite.revoked'), 'good');
    }
  };

  const validity = t('auth.invite.validUntil', { date: format.date(dateAt(expiresAt, offsets)) });
  return (
    <Card>
      <Column gap="hair">
        <Text variant="rowTitle">{email}</Text>
        <Text variant="secondary">
          {role === 'owner' ? validity : `${t(`practice.roles.${role}`)} · ${validity}`}
        </Text>
      </Column>
      <Inline justify="space-between">
        <Text variant="pageTitle" color="deepBlue" selectable>
          {`${code.slice(0, 4)}-${code.slice(4)}`}
        </Text>
        <PillButton
          outlined
          label={t('auth.invite.revoke')}
          accessibilityLabel={t('auth.invite.revokeFor', { email })}
          onPress={() => void askToRevoke()}
        />
      </Inline>
    </Card>
  );
});
