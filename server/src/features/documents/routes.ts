import type { Feature } from '../../platform/feature';

export const documentsFeature: Feature = { routes: [] };
