import { listInvitations } from '@vetpractice/contract/auth';
import { listTeam } from '@vetpractice/contract/practice';
import type { TeamMember } from '@vetpractice/contract/practice';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ListCard, PersonAvatar, Section } from '@/components/common';
import { FormPage } from '@/components/layout';
import { PagedList } from '@/components/layout/PagedList';
import { Sheet } from '@/components/modal';
import { InvitationCard } from '@/features/auth/components/InvitationCard';
import { InviteForm } from '@/features/auth/components/InviteForm';
import { usePages, useRead, useStaffPractice } from '@/hooks';

import { ManagersOnly } from '../components/ManagersOnly';
import { MemberSheet } from '../components/MemberSheet';

function OpenInvitations({ practiceId }: { practiceId: string }): ReactElement | null {
  const { t } = useTranslation();
  const invitations = useRead(listInvitations, { query: { practiceId, for: 'team' } });
  if (!invitations.data?.items.length) return null;
  return (
    <Section title={t('auth.invite.open')}>
      {invitations.data.items.map((invitation) => (
        <InvitationCard key={invitation.id} invitation={invitation} />
      ))}
    </Section>
  );
}

function Team({ title }: { title: string }): ReactElement {
  const { t } = useTranslation();
  const { id } = useStaffPractice();
  const team = usePages(listTeam, { params: { id }, query: {} });
  const [chosen, setChosen] = useState<TeamMember>();
  const [inviting, setInviting] = useState(false);
  const stopInviting = (): void => setInviting(false);

  return (
    <FormPage
      title={title}
      scroll={false}
      footer={<Button label={t('practice.team.invite')} onPress={() => setInviting(true)} />}
    >
      <PagedList
        query={team}
        items={team.items}
        renderItem={(member) => (
          <ListCard
            overline={t(`practice.roles.${member.role}`)}
            status={
              member.manager
                ? { label: t('practice.manager'), tone: 'info', icon: 'key' }
                : undefined
            }
            leading={<PersonAvatar name={member.name} />}
            title={member.name}
            summary={member.email}
            onPress={() => setChosen(member)}
          />
        )}
        footer={<OpenInvitations practiceId={id} />}
        empty={{ icon: 'people-outline', title }}
      />
      {chosen && <MemberSheet member={chosen} onClose={() => setChosen(undefined)} />}
      <Sheet title={t('practice.team.invite')} open={inviting} onClose={stopInviting}>
        <InviteForm forTeam onSent={stopInviting} />
      </Sheet>
    </FormPage>
  );
}

export function TeamScreen(): ReactElement {
  const { t } = useTranslation();
  const title = t('practice.menu.team.title');
  return (
    <ManagersOnly title={title}>
      <Team title={title} />
    </ManagersOnly>
  );
}
