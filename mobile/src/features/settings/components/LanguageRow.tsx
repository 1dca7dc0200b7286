import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useUser } from '@/hooks';

import { useProfileWrite } from '../hooks/useProfileWrite';
import { ChoiceRow } from './ChoiceRow';

// Each in its own words, so that it can be found from the other.
const OPTIONS = [
  { value: 'en', label: 'English' },
  { value: 'de', label: 'Deutsch' },
] as const;

/** The language belongs to the account, since mail follows it too. */
export function LanguageRow(): ReactElement {
  const { t } = useTranslation();
  const save = useProfileWrite();
  return (
    <ChoiceRow
      icon="language-outline"
      label={t('settings.language')}
      options={OPTIONS}
      value={useUser().language}
      onChange={(language) => void save({ language })}
    />
  );
}
