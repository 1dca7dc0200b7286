import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common';
import { WelcomePage } from '@/components/layout';

export function UnknownPageScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <WelcomePage title={t('app.notFound.title')} message={t('app.notFound.text')}>
      <Button label={t('app.notFound.action')} onPress={() => router.replace('/')} />
    </WelcomePage>
  );
}
