import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row, RowGroup, Toggle } from '@/components/common';
import { showToast } from '@/components/modal';

import { deviceUnlock } from '../services/deviceUnlock';
import { loadFileLock, setFileLock, useFileLock } from '../services/fileLock';

/** A group of its own in Settings. A browser has none. */
export function FileLockSetting(): ReactElement | null {
  const { t } = useTranslation();
  const enabled = useFileLock((lock) => lock.enabled);
  useEffect(() => void loadFileLock(), []);
  if (!deviceUnlock.supported) return null;

  async function change(wanted: boolean): Promise<void> {
    if (wanted && !(await deviceUnlock.isSetUp())) showToast(t('records.lock.notSetUp'), 'bad');
    else await setFileLock(wanted);
  }

  const label = t('records.lock.setting');
  return (
    <RowGroup title={t('records.lock.group')}>
      <Row
        icon="finger-print-outline"
        title={label}
        subtitle={t('records.lock.settingHelp')}
        control={
          <Toggle
            label={label}
            value={enabled ?? false}
            disabled={enabled === undefined}
            onChange={(wanted) => void change(wanted)}
          />
        }
      />
    </RowGroup>
  );
}
