import { useNotificationTaps } from '@/services/notifications';

import { useDisplayResume } from '../services/displayToken';

/** What has to listen from the app's very start, before anyone is signed in. */
export function CheckinRoot(): null {
  useNotificationTaps();
  useDisplayResume();
  return null;
}
