import { recordError } from '@react-native-firebase/crashlytics';
import { fireEvent, render, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';

import { CrashScreen } from '@/providers/CrashScreen';

import { reportCrash, startCrashReports } from './reporter';

jest.mock('expo-constants', () => ({ __esModule: true, default: { expoConfig: { extra: {} } } }));
jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: () => ({ isCrashlyticsCollectionEnabled: true }),
  recordError: jest.fn(),
}));

test('crashes are reported only with Firebase set up, and never with their message', async () => {
  const error = new TypeError('No pet for anna@example.com\n    at Hofweg (Anna:1:2)');
  await startCrashReports();
  reportCrash(error);
  expect(recordError).not.toHaveBeenCalled();

  const crashlyticsHandler = jest.fn();
  let handler = crashlyticsHandler;
  globalThis.ErrorUtils = {
    getGlobalHandler: () => handler,
    setGlobalHandler: (next) => (handler = next),
  };
  Constants.expoConfig.extra.crashReports = { ios: true, android: true };
  await startCrashReports();
  handler(error, true);
  const retry = jest.fn();
  render(<CrashScreen error={error} retry={retry} />);
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
  expect(retry).toHaveBeenCalled();

  for (const sent of [crashlyticsHandler.mock.calls[0][0], recordError.mock.calls[0][1]]) {
    expect(sent.message).toBe('TypeError');
    expect(sent.stack).toContain('crashes.test');
    expect(sent.stack).not.toMatch(/anna@|Hofweg/);
  }
});
