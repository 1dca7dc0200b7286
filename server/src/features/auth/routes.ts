import type { Feature } from '../../platform/feature';

export const authFeature: Feature = { routes: [] };
