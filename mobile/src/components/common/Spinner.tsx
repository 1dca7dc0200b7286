import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { type Hue, palette } from '@/constants';

import { SpinnerBase } from './gluestack';

export function Spinner({ color = 'deepBlue' }: { color?: Hue }): ReactElement {
  const { t } = useTranslation();
  return <SpinnerBase aria-label={t('common.loading')} color={palette[color]} />;
}
