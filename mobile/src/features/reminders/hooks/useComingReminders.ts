import { useNow } from '@/hooks';

import { usePlannedReminders, type ComingReminder } from '../services/comingReminders';

/** Undefined until the first sync. */
export function useComingReminders(): ComingReminder[] | undefined {
  const now = useNow();
  return usePlannedReminders().reminders?.filter(({ at }) => at > now);
}
