import { preventAutoHideAsync } from 'expo-splash-screen';

import { removeSharedPdfs } from './print/sharedPdfs';
import { onAccessEnd } from './session';

import { startCrashReports } from './crashes/reporter';

// The root layout hides it once the stored sign-in has been read.
void preventAutoHideAsync();

void startCrashReports();

onAccessEnd(removeSharedPdfs);
