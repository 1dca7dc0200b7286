import type { Feature } from '../../platform/feature';

export const filesFeature: Feature = { routes: [] };
