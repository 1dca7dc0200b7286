import type { Feature } from '../../platform/feature';
import { appointmentMailJob } from './appointmentMail';
import { extendSlotsJob, publishSlotsJob } from './publishSlots';

export const bookingFeature: Feature = {
  routes: [],
  jobs: [appointmentMailJob, publishSlotsJob, extendSlotsJob],
};
