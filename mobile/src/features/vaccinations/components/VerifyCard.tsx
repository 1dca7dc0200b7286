import { replaceVerifyUrl, type Certificate } from '@vetpractice/contract/vaccinations';
import { openURL } from 'expo-linking';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, PillButton, Text } from '@/components/common';
import { QrPicture } from '@/components/common/QrPicture';
import { Column, Inline } from '@/components/layout';
import { confirm, showToast } from '@/components/modal';
import { requireOnline, useWrite } from '@/hooks';

export function VerifyCard({ certificate }: { certificate: Certificate }): ReactElement {
  const { t } = useTranslation();
  const { pet, verifyUrl } = certificate;
  const replacing = useWrite(replaceVerifyUrl);

  const replace = async (): Promise<void> => {
    const question = {
      title: t('vaccinations.link.question'),
      message: t('vaccinations.link.warning'),
      confirmLabel: t('vaccinations.link.confirm'),
      destructive: true,
    };
    if (!requireOnline() || !(await confirm(question))) return;
    const { ok } = await replacing.run({ params: { id: pet.id }, body: {} });
    if (ok) showToast(t('vaccinations.link.replaced'), 'good');
  };

  return (
    <Card variant="wash" title={t('vaccinations.certificate.verify.title')}>
      <Text variant="secondary">{t('vaccinations.certificate.verify.how')}</Text>
      <Column align="center">
        <QrPicture value={verifyUrl} size={208} label={t('vaccinations.certificate.verify.code')} />
      </Column>
      <Inline justify="center">
        <PillButton
          outlined
          icon="open-outline"
          label={t('vaccinations.link.open')}
          onPress={() => requireOnline() && void openURL(verifyUrl)}
        />
        <PillButton
          outlined
          icon="refresh-outline"
          label={t('vaccinations.link.replace')}
          disabled={replacing.busy}
          onPress={() => void replace()}
        />
      </Inline>
    </Card>
  );
}
