import { AppState } from 'react-native';
import { create } from 'zustand';

import { i18n } from '@/locales';
import { secrets } from '@/services/secrets';
import { onSignOut } from '@/services/session';

import { deviceUnlock } from './deviceUnlock';

const SETTING_KEY = 'fileLock';

interface FileLock {
  /** Undefined until the keychain has been read. */
  enabled?: boolean;
  unlocked: boolean;
}

export const useFileLock = create<FileLock>(() => ({ unlocked: false }));

export async function loadFileLock(): Promise<void> {
  if (useFileLock.getState().enabled !== undefined) return;
  // A setting that can't be read counts as on.
  const enabled = await secrets.read(SETTING_KEY).then(Boolean, () => true);
  useFileLock.setState({ enabled });
}

export async function unlockFile(): Promise<boolean> {
  // Whoever removed the phone's passcode knew it, and must not lose the file by that.
  const passed =
    !(await deviceUnlock.isSetUp()) || (await deviceUnlock.ask(i18n.t('records.lock.prompt')));
  if (passed) useFileLock.setState({ unlocked: true });
  return passed;
}

/** Turning it on proves that unlocking works, and turning it off is unlocking for good. */
export async function setFileLock(enabled: boolean): Promise<void> {
  if (!(await unlockFile())) return;
  await (enabled ? secrets.write(SETTING_KEY, 'on') : secrets.remove(SETTING_KEY));
  useFileLock.setState({ enabled });
}

// Not on `inactive`, which iOS also reports while its own Face ID prompt is up.
AppState.addEventListener('change', (state) => {
  if (state === 'background') useFileLock.setState({ unlocked: false });
});

onSignOut(() => {
  useFileLock.setState({ enabled: false, unlocked: false });
  return secrets.remove(SETTING_KEY);
});
