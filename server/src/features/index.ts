import type { Feature } from '../platform/feature';
import { authFeature } from './auth/routes';
import { billingFeature } from './billing/routes';
import { bookingFeature } from './booking/routes';
import { checkinFeature } from './checkin/routes';
import { documentsFeature } from './documents/routes';
import { filesFeature } from './files/routes';
import { homeFeature } from './home/routes';
import { knowledgeFeature } from './knowledge/routes';
import { petsFeature } from './pets/routes';
import { plansFeature } from './plans/routes';
import { practiceFeature } from './practice/routes';
import { recordsFeature } from './records/routes';
import { vaccinationsFeature } from './vaccinations/routes';

export const FEATURES: Feature[] = [
  authFeature,
  practiceFeature,
  petsFeature,
  homeFeature,
  bookingFeature,
  documentsFeature,
  checkinFeature,
  vaccinationsFeature,
  filesFeature,
  recordsFeature,
  plansFeature,
  billingFeature,
  knowledgeFeature,
];
