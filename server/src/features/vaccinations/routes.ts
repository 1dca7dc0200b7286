import type { Feature } from '../../platform/feature';

export const vaccinationsFeature: Feature = { routes: [] };
