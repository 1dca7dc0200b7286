import type { Feature } from '../../platform/feature';

export const checkinFeature: Feature = { routes: [] };
