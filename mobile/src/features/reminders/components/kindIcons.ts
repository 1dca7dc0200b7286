import type { ReminderKind } from '@vetpractice/contract/reminders';

import type { IconName } from '@/components/common';

export const KIND_ICONS: Record<ReminderKind, IconName> = {
  vaccination: 'shield-checkmark-outline',
  plan: 'checkbox-outline',
  appointment: 'calendar-outline',
};
