import { useTranslation } from 'react-i18next';

import { formatFor } from '@/utils/format';
import type { Format } from '@/utils/format';

/** Dates, times and money in the app's language. */
export function useFormat(): Format {
  // Subscribes the component to a change of language.
  useTranslation();
  return formatFor();
}
