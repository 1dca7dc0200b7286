import type { Feature } from '../../platform/feature';

export const homeFeature: Feature = { routes: [] };
