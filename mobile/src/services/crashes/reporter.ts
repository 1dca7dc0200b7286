import { reloadAppAsync } from 'expo';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { anonymous } from './anonymous';

interface Hermes {
  enablePromiseRejectionTracker?: (options: {
    allRejections: boolean;
    onUnhandled: (id: number, reason: unknown) => void;
  }) => void;
}

let record: ((error: Error) => void) | undefined;

/** For an error that nothing handled. Does nothing in a build without Firebase's service file. */
export function reportCrash(thrown: unknown): void {
  record?.(anonymous(thrown));
}

export async function startCrashReports(): Promise<void> {
  // Without its service file Firebase is not linked, and importing it would throw.
  if (!Constants.expoConfig?.extra?.crashReports?.[Platform.OS]) return;
  const { getCrashlytics, recordError } = await import('@react-native-firebase/crashlytics');
  const crashlytics = getCrashlytics();
  record = (error) => recordError(crashlytics, error);
  // Crashlytics is off in development, where the full message is wanted on screen.
  if (!crashlytics.isCrashlyticsCollectionEnabled) return;

  // Crashlytics has just installed its own handler. Ours goes in front, so it sees no message.
  const handleFatal = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => handleFatal(anonymous(error), isFatal));
  // Its tracking of rejections knows only the promises of engines other than Hermes.
  (globalThis as { HermesInternal?: Hermes }).HermesInternal?.enablePromiseRejectionTracker?.({
    allRejections: true,
    onUnhandled: (_id, reason) => reportCrash(reason),
  });
}

export function restartApp(): void {
  void reloadAppAsync();
}
