import type { PracticeLink } from '@vetpractice/contract/auth';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, IconDisc, ListCard, MessageView, PillButton } from '@/components/common';
import { FormPage, Inline } from '@/components/layout';
import { Sheet } from '@/components/modal';
import { RedeemForm } from '@/features/auth/components/RedeemForm';
import { useUser } from '@/hooks';
import { dial } from '@/utils/dial';

function LinkCard({ link: { practice, role, manager } }: { link: PracticeLink }): ReactElement {
  const { t } = useTranslation();
  const { name, address, phone } = practice;
  return (
    <ListCard
      overline={t(`practice.roles.${role}`) + (manager ? ` · ${t('practice.manager')}` : '')}
      leading={<IconDisc name="business-outline" />}
      title={name}
      summary={address ?? undefined}
    >
      {phone && (
        <Inline>
          <PillButton
            outlined
            icon="call-outline"
            label={phone}
            accessibilityLabel={t('settings.practices.call', { name, phone })}
            onPress={() => dial(phone)}
          />
        </Inline>
      )}
    </ListCard>
  );
}

export function LinkedPracticesScreen(): ReactElement {
  const { t } = useTranslation();
  const { links } = useUser();
  const [redeeming, setRedeeming] = useState(false);
  const close = (): void => setRedeeming(false);

  return (
    <FormPage
      title={t('settings.practices.title')}
      footer={<Button label={t('settings.practices.redeem')} onPress={() => setRedeeming(true)} />}
    >
      {links.map((link) => (
        <LinkCard key={link.practiceId} link={link} />
      ))}
      {links.length === 0 && (
        <MessageView
          icon="business-outline"
          title={t('settings.practices.none')}
          message={t('settings.practices.noneHint')}
        />
      )}
      <Sheet title={t('settings.practices.redeem')} open={redeeming} onClose={close}>
        <RedeemForm onJoined={close} />
      </Sheet>
    </FormPage>
  );
}
