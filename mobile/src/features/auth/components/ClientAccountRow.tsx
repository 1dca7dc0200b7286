import { detachAccount, getClientAccount } from '@vetpractice/contract/auth';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PillButton, Row, RowGroup } from '@/components/common';
import { confirm, showToast } from '@/components/modal';
import { useRead, useWrite } from '@/hooks';

/** For a client's page: invites them to the app, or detaches an account invited by mistake. */
export function ClientAccountRow({ clientId }: { clientId: string }): ReactElement | null {
  const { t } = useTranslation();
  const params = { id: clientId };
  const { data: account } = useRead(getClientAccount, { params });
  const detach = useWrite(detachAccount);
  if (!account) return null;

  const askToDetach = async (): Promise<void> => {
    const agreed = await confirm({
      title: t('auth.client.detachQuestion'),
      message: t('auth.client.detachEffect', { email: account.email }),
      confirmLabel: t('auth.client.detach'),
      destructive: true,
    });
    if (agreed && (await detach.run({ params })).ok) showToast(t('auth.client.detached'), 'good');
  };

  return (
    <RowGroup>
      {account.attached ? (
        <Row
          icon="phone-portrait-outline"
          tone="good"
          title={t('auth.client.usesApp')}
          subtitle={account.email ?? undefined}
          trailing={
            <PillButton
              outlined
              label={t('auth.client.detach')}
              onPress={() => void askToDetach()}
            />
          }
        />
      ) : (
        <Row
          icon="mail-outline"
          title={t('auth.client.invite')}
          subtitle={t('auth.client.noAccount')}
          onPress={() => router.push({ pathname: '/staff/invite', params: { clientId } })}
        />
      )}
    </RowGroup>
  );
}
