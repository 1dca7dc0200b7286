import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { signOut as endToken, revokeToken } from '@vetpractice/contract/auth';
import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';

import { callApi } from './api';
import { endSession, useSession } from './session';

/** Followed by a token's hash, which can end the token but not stand in for it. */
const UNTOLD = 'signed-out/';

async function tellServer(token: string): Promise<void> {
  // Noted first, in case the app is closed while the server is silent.
  const noted = digestStringAsync(CryptoDigestAlgorithm.SHA256, token).then(async (hash) => {
    await AsyncStorage.setItem(UNTOLD + hash, 'untold');
    return UNTOLD + hash;
  });
  const [note, told] = await Promise.allSettled([noted, callApi(endToken, {}, { token })]);
  if (note.status === 'fulfilled' && told.status === 'fulfilled') {
    await AsyncStorage.removeItem(note.value);
  }
}

/** Works offline too; `finishSignOuts` then ends the token once the server is back. */
export async function signOut(): Promise<void> {
  const { token } = useSession.getState();
  if (!token) return;
  await Promise.allSettled([endSession(true), tellServer(token)]);
}

async function revokeUntold(): Promise<void> {
  const rows = (await AsyncStorage.getAllKeys()).filter((row) => row.startsWith(UNTOLD));
  for (const row of rows) {
    await callApi(revokeToken, { body: { tokenHash: row.slice(UNTOLD.length) } });
    await AsyncStorage.removeItem(row);
  }
}

/** Ends the tokens that were signed out of offline: now, and at each return of the server. */
export function finishSignOuts(): () => void {
  // What fails stays noted for the next time.
  const attempt = (): void => void Promise.allSettled([revokeUntold()]);
  attempt();
  return onlineManager.subscribe((online) => online && attempt());
}
