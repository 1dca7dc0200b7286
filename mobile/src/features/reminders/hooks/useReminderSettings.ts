import { DEFAULT_REMINDER_SETTINGS, type ReminderSettings } from '@vetpractice/contract/reminders';

import { useStored } from '@/hooks';

export function useReminderSettings(): {
  /** Undefined until the device's storage has been read. */
  settings: ReminderSettings | undefined;
  save: (settings: ReminderSettings) => void;
} {
  const { loaded, value, save } = useStored<ReminderSettings>('reminders/settings');
  return { settings: loaded ? (value ?? DEFAULT_REMINDER_SETTINGS) : undefined, save };
}
