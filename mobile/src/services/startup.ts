import { preventAutoHideAsync } from 'expo-splash-screen';

// The root layout hides it once the stored sign-in has been read.
void preventAutoHideAsync();
