import type { Feature } from '../../platform/feature';

export const plansFeature: Feature = { routes: [] };
