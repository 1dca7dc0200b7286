import type { withdrawMedication, withdrawRecord } from '@vetpractice/contract/records';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common';
import { goBack } from '@/components/layout';
import { confirm, showToast } from '@/components/modal';
import { requireOnline, useWrite } from '@/hooks';

interface WithdrawButtonProps {
  endpoint: typeof withdrawRecord | typeof withdrawMedication;
  id: string;
  name: string;
}

/** Takes something filed under the wrong pet out of the file, and leaves its page. */
export function WithdrawButton({ endpoint, id, name }: WithdrawButtonProps): ReactElement {
  const { t } = useTranslation();
  const write = useWrite(endpoint);

  async function withdraw(): Promise<void> {
    const question = {
      title: t('records.withdraw.question', { name }),
      message: t('records.withdraw.consequence'),
      confirmLabel: t('records.withdraw.confirm'),
      destructive: true,
    };
    if (!requireOnline() || !(await confirm(question))) return;
    if (!(await write.run({ params: { id }, body: {} })).ok) return;
    showToast(t('records.withdraw.done'), 'good');
    goBack();
  }

  return (
    <Button
      compact
      variant="quietDanger"
      label={t('records.withdraw.action')}
      busy={write.busy}
      onPress={() => void withdraw()}
    />
  );
}
