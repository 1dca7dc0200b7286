import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PillButton } from '@/components/common';
import { showToast } from '@/components/modal';
import { errorText } from '@/services/api';

import type { DatedCode } from '../../hooks/useDayCode';

export function PrintButton({ name, code }: { name: string; code: DatedCode }): ReactElement {
  const { t } = useTranslation();
  const print = (): void =>
    void import('../../services/daySheet')
      .then(({ printDaySheet }) => printDaySheet(name, code))
      .catch((error: unknown) => showToast(errorText(error), 'bad'));
  return (
    <PillButton outlined icon="print-outline" label={t('checkin.display.print')} onPress={print} />
  );
}
