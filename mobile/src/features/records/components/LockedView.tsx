import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MessageView, WaitView } from '@/components/common';

import { unlockFile, useFileLock } from '../services/fileLock';

/** Stands in for the file while `useFileLocked` is true. */
export function LockedView(): ReactElement {
  const { t } = useTranslation();
  if (!useFileLock(({ enabled }) => enabled)) return <WaitView />;
  return (
    <MessageView
      icon="lock-closed-outline"
      title={t('records.lock.locked')}
      message={t('records.lock.lockedHelp')}
      action={{ label: t('records.lock.unlock'), onPress: () => void unlockFile() }}
    />
  );
}
