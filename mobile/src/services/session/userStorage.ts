import AsyncStorage from '@react-native-async-storage/async-storage';

import { useSession } from './store';

const ROOT = 'user/';

function rowOf(key: string): string | null {
  const { user } = useSession.getState();
  return user && `${ROOT}${user.id}/${key}`;
}

async function rowsUnder(prefix: string): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((row) => row.startsWith(prefix));
}

/** JSON values of the signed-in user. They outlast a restart and are wiped at sign-out. */
export const userStorage = {
  async read<Value>(key: string): Promise<Value | undefined> {
    const row = rowOf(key);
    const json = row && (await AsyncStorage.getItem(row));
    return json ? (JSON.parse(json) as Value) : undefined;
  },
  async write(key: string, value: unknown): Promise<void> {
    const row = rowOf(key);
    if (row) await AsyncStorage.setItem(row, JSON.stringify(value));
  },
  async remove(key: string): Promise<void> {
    const row = rowOf(key);
    if (row) await AsyncStorage.removeItem(row);
  },
  async keys(prefix: string): Promise<string[]> {
    const root = rowOf('');
    return root ? (await rowsUnder(root + prefix)).map((row) => row.slice(root.length)) : [];
  },
};

export async function wipeUserStorage(userId: string): Promise<void> {
  await AsyncStorage.multiRemove(await rowsUnder(`${ROOT}${userId}/`));
}
