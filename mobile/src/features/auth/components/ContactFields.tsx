import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TextField } from '@/components/form/TextField';

export function OwnNameField(): ReactElement {
  const { t } = useTranslation();
  return <TextField label={t('auth.name')} kind="name" autoComplete="name" />;
}

export function MobileNumberField({ submits }: { submits?: boolean }): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      label={t('auth.phone')}
      help={t('auth.phoneHelp')}
      kind="phone"
      autoComplete="tel"
      optional
      submits={submits}
    />
  );
}
