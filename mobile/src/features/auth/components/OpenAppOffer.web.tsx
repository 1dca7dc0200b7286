import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common';

/** Hands a link from a mail on to the phone app, if it is installed. */
export function OpenAppOffer({ path }: { path: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <Button
      variant="secondary"
      icon="phone-portrait-outline"
      label={t('auth.openApp')}
      onPress={() => window.location.assign(`vetpractice://${path}`)}
    />
  );
}
