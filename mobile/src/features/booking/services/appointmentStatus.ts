import type { AppointmentState } from '@vetpractice/contract/booking';

import type { Status } from '@/components/common';
import { i18n } from '@/locales';

const LOOKS: Record<AppointmentState, Omit<Status, 'label'>> = {
  requested: { tone: 'attention' },
  confirmed: { tone: 'good' },
  declined: { tone: 'bad', icon: 'close-circle' },
  cancelled: { tone: 'neutral', icon: 'close-circle' },
  checked_in: { tone: 'info', icon: 'location' },
  called: { tone: 'info', icon: 'notifications' },
  completed: { tone: 'neutral', icon: 'checkmark-circle' },
  no_show: { tone: 'bad' },
};

export function appointmentStatus(state: AppointmentState): Status {
  return { ...LOOKS[state], label: i18n.t(`booking.state.${state}`) };
}
