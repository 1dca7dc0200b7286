import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '../modal/showToast';
import { Button } from './Button';

export function SharePdfButton({ share }: { share: () => Promise<void> }): ReactElement {
  const { t } = useTranslation();
  const [busy, setBusy] = useState(false);
  const run = async (): Promise<void> => {
    setBusy(true);
    await share().catch(() => showToast(t('common.pdfFailed'), 'bad'));
    setBusy(false);
  };
  return (
    <Button
      compact
      variant="secondary"
      icon="share-outline"
      label={t('common.sharePdf')}
      busy={busy}
      onPress={() => void run()}
    />
  );
}
