import type { Feature } from '../../platform/feature';
import { appointmentMailJob } from './appointmentMail';
import { appointmentRoutes } from './appointmentRoutes';
import { calendarRoutes } from './calendarRoutes';
import { extendSlotsJob, publishSlotsJob } from './publishSlots';

export const bookingFeature: Feature = {
  routes: [...appointmentRoutes, ...calendarRoutes],
  jobs: [appointmentMailJob, publishSlotsJob, extendSlotsJob],
};
