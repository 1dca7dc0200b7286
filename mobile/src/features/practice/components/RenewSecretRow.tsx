import { renewCheckinSecret } from '@vetpractice/contract/practice';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row, RowGroup } from '@/components/common';
import { confirm, showToast } from '@/components/modal';
import { useStaffPractice, useWrite } from '@/hooks';

export function RenewSecretRow(): ReactElement {
  const { t } = useTranslation();
  const { id } = useStaffPractice();
  const renew = useWrite(renewCheckinSecret);

  const askToRenew = async (): Promise<void> => {
    const agreed = await confirm({
      title: t('practice.secret.question'),
      message: t('practice.secret.effect'),
      confirmLabel: t('practice.secret.confirm'),
    });
    if (agreed && (await renew.run({ params: { id } })).ok) {
      showToast(t('practice.secret.done'), 'good');
    }
  };

  return (
    <RowGroup>
      <Row
        icon="refresh-outline"
        title={t('practice.secret.title')}
        subtitle={t('practice.secret.hint')}
        onPress={() => void askToRenew()}
      />
    </RowGroup>
  );
}
