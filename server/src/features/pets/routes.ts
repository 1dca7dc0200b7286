import type { Feature } from '../../platform/feature';

export const petsFeature: Feature = { routes: [] };
