import { Linking } from 'react-native';

/** Opens the app's page in the system's settings. A browser has no way there, so it is null. */
export const openSystemSettings: (() => void) | null = () => void Linking.openSettings();
