import type { Reminder } from '@vetpractice/contract/reminders';
import { create } from 'zustand';

import { onAccessEnd } from '@/services/session';

import type { ReminderText } from './describeReminder';

export type ComingReminder = Reminder & ReminderText;

/** What the last sync planned; undefined before the first. */
export const usePlannedReminders = create<{ reminders?: ComingReminder[] }>(() => ({}));

onAccessEnd(() => usePlannedReminders.setState({ reminders: undefined }));
