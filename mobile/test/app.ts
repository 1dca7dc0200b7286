import path from 'node:path';

import AsyncStorage from '@react-native-async-storage/async-storage';
import * as NetInfo from '@react-native-community/netinfo';
import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { centre } from 'expo-notifications';
import * as SecureStore from 'expo-secure-store';
import { AppState } from 'react-native';
import type { AppStateStatus } from 'react-native';
import { cameraAccess } from 'react-native-vision-camera';

import { i18n } from '@/locales';
import { queryClient } from '@/services/queries';
import { endSession, NO_SESSION, startSession, useSession } from '@/services/session';
import { useClockCorrection } from '@/utils/clock';

import { openRemoteWorld } from '../../server/test/remoteWorld';
import type { Person, World } from '../../server/test/world';

export { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';

/** A Monday, 09:00 in Berlin. */
const START_TIME = '2027-01-11T08:00:00.000Z';

const appStateListeners = new Set<(state: AppStateStatus) => void>();
let inAirplaneMode = false;
let app: ReturnType<typeof renderRouter> | undefined;

/** The real server, for the whole test file. It is there from `beforeAll` on. */
export const world = {} as World;

beforeAll(async () => {
  Object.assign(world, await openRemoteWorld());
  process.env.EXPO_PUBLIC_API_URL = world.url;
});

beforeEach(async () => {
  AppState.currentState = 'active';
  jest.mocked(AppState.addEventListener).mockImplementation((type, listener) => {
    if (type === 'change') appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
  await setTime(START_TIME);
});

afterEach(async () => {
  quitApp();
  await endSession();
  await AsyncStorage.clear();
  SecureStore.keychain.clear();
  Object.assign(centre, { allowed: true, shown: new Map(), scheduled: new Map() });
  cameraAccess.allowed = true;
  await setAirplaneMode(false);
  onlineManager.setOnline(true);
  await i18n.changeLanguage('en');
});

afterAll(() => world.close());

/** Sets the server's clock, which then runs, and with it the app's `now`. */
export async function setTime(instant: string) {
  await world.setNow(instant, { running: true });
  act(() => useClockCorrection.setState({ ms: Date.parse(instant) - Date.now() }));
}

/** `renderRouter` turns fake timers on, and the server lives in real time. */
function InRealTime({ children }) {
  jest.useRealTimers();
  return children;
}

function quitApp() {
  app?.unmount();
  app = undefined;
  queryClient.clear();
}

/** Starts the app afresh on what the device has stored, as after it was quit. */
export async function restartApp(url = '/') {
  quitApp();
  useSession.setState({ known: false, ...NO_SESSION });
  app = renderRouter(path.join(__dirname, '../app'), { initialUrl: url, wrapper: InRealTime });
  // Inside `act`, so that a crash of the first render fails the test with its own error.
  await act(async () => {
    while (!useSession.getState().known) await new Promise(setImmediate);
  });
  return app;
}

/** Starts the whole app signed in as `person` or, with null, freshly installed. */
export async function openApp(person: Person | null, url = '/') {
  quitApp();
  await endSession();
  if (person) await startSession(person.token, person.user);
  return restartApp(url);
}

export function setAppState(state: AppStateStatus) {
  AppState.currentState = state;
  act(() => [...appStateListeners].forEach((listener) => listener(state)));
}

/** The phone reports no network, and the server can't be reached, by a test's own calls either. */
export async function setAirplaneMode(on: boolean) {
  if (on === inAirplaneMode) return;
  inAirplaneMode = on;
  await (on ? world.stopServing() : world.serveAgain());
  act(() => NetInfo.setConnected(!on));
}

/** Waits for an enabled control of that name, and presses it. */
export async function press(name: string | RegExp, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export async function fill(label: string | RegExp, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}
