import AsyncStorage from '@react-native-async-storage/async-storage';

/** A browser has no keychain, so this is the origin's own storage. */
export const secrets = {
  read: (key: string): Promise<string | null> => AsyncStorage.getItem(`secret/${key}`),
  write: (key: string, value: string): Promise<void> =>
    AsyncStorage.setItem(`secret/${key}`, value),
  remove: (key: string): Promise<void> => AsyncStorage.removeItem(`secret/${key}`),
};
