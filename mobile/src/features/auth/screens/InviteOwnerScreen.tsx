import { getClientAccount, listInvitations } from '@vetpractice/contract/auth';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Callout, QueryView, Section, Text } from '@/components/common';
import { FormPage } from '@/components/layout';
import { PagedList } from '@/components/layout/PagedList';
import { usePages, useRead, useStaffPractice } from '@/hooks';

import { InvitationCard } from '../components/InvitationCard';
import { InviteForm } from '../components/InviteForm';

function ClientInvitation({ clientId }: { clientId: string }): ReactElement {
  const { t } = useTranslation();
  const account = useRead(getClientAccount, { params: { id: clientId } });
  return (
    <QueryView query={account}>
      {({ name, email, attached }) =>
        attached ? (
          <Callout tone="good" message={t('auth.invite.clientJoined', { name })} />
        ) : (
          <>
            <Text color="grey">{t('auth.invite.clientIntro', { name })}</Text>
            <InviteForm clientId={clientId} email={email} />
          </>
        )
      }
    </QueryView>
  );
}

export function InviteOwnerScreen(): ReactElement {
  const { t } = useTranslation();
  const { clientId } = useLocalSearchParams<{ clientId?: string }>();
  const practiceId = useStaffPractice().id;
  const invitations = usePages(listInvitations, { query: { practiceId, clientId } });

  return (
    <FormPage title={t('auth.invite.title')} scroll={false}>
      <PagedList
        query={invitations}
        items={invitations.items}
        renderItem={(invitation) => <InvitationCard invitation={invitation} />}
        header={
          <>
            {clientId ? (
              <ClientInvitation clientId={clientId} />
            ) : (
              <>
                <Text color="grey">{t('auth.invite.intro')}</Text>
                <InviteForm />
              </>
            )}
            <Section title={t('auth.invite.open')} />
          </>
        }
        empty={{
          icon: 'mail-open-outline',
          title: t('auth.invite.noneOpen'),
          message: t('auth.invite.noneOpenHint'),
        }}
      />
    </FormPage>
  );
}
