import type { Sample } from './sample';
import { authSamples } from './samples/auth';
import { billingSamples } from './samples/billing';
import { bookingSamples } from './samples/booking';
import { calendarSamples } from './samples/calendar';
import { checkinSamples } from './samples/checkin';
import { documentSamples } from './samples/documents';
import { fileSamples } from './samples/files';
import { knowledgeSamples } from './samples/knowledge';
import { petSamples } from './samples/pets';
import { planSamples } from './samples/plans';
import { practiceSamples } from './samples/practice';
import { recordSamples } from './samples/records';
import { vaccinationSamples } from './samples/vaccinations';

export { sendSample, type Sample, type SampleRequest } from './sample';
export { openScene, type Scene, type SceneParts } from './scene';

/** One valid request for each route of the server. The access and bad-input tests start from them. */
export const SAMPLES: Sample[] = [
  ...authSamples,
  ...practiceSamples,
  ...petSamples,
  ...bookingSamples,
  ...calendarSamples,
  ...documentSamples,
  ...checkinSamples,
  ...vaccinationSamples,
  ...fileSamples,
  ...recordSamples,
  ...planSamples,
  ...billingSamples,
  ...knowledgeSamples,
];
