import { MAX_PAGE_ROWS } from '@vetpractice/contract/api';
import { getHome } from '@vetpractice/contract/home';
import { listOpenPlanItems } from '@vetpractice/contract/plans';
import { HOUR_MS } from '@vetpractice/contract/time';
import { useEffect } from 'react';

import { useFormat, useNow, useRead, useStored } from '@/hooks';
import { askToNotify, useNotificationPermission } from '@/services/notifications';
import { useSession } from '@/services/session';

import { useReminderSettings } from '../hooks/useReminderSettings';
import { usePlannedReminders } from '../services/comingReminders';
import { DELIVERS_WHEN_CLOSED } from '../services/delivery';
import { syncReminders } from '../services/syncReminders';

/** The system's question comes once, when there is first something to be reminded of. */
function useAskOnce(undecided: boolean): void {
  const { loaded, value: asked, save } = useStored<boolean>('reminders/asked');
  const needed = usePlannedReminders(({ reminders }) => Boolean(reminders?.length));
  useEffect(() => {
    if (!DELIVERS_WHEN_CLOSED || !undecided || !needed || !loaded || asked) return;
    save(true);
    void askToNotify();
  }, [undecided, needed, loaded, asked, save]);
}

/**
 * Keeps the reminders in step with the data. Its reads stay active on every page, which is also
 * what keeps each pet's certificate stored for offline use.
 */
export function ReminderHost(): null {
  const user = useSession((session) => session.user);
  const home = useRead(getHome).data;
  const plan = useRead(listOpenPlanItems, { query: { limit: MAX_PAGE_ROWS } });
  const planItems = plan.data?.items;
  const { settings } = useReminderSettings();
  const permission = useNotificationPermission();
  const { language } = useFormat();
  // It also changes on each return to the foreground, perhaps in another time zone.
  const tick = useNow(HOUR_MS);

  useEffect(() => {
    if (!user || !home || !settings || plan.isPending) return;
    syncReminders({ user, home, settings, planItems: planItems ?? [] });
  }, [user, home, settings, plan.isPending, planItems, permission, language, tick]);
  useAskOnce(permission === 'undecided');
  return null;
}
