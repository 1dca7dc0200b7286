import type { Feature } from '../../platform/feature';

export const practiceFeature: Feature = { routes: [] };
