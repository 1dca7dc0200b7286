import type { Feature } from '../../platform/feature';

export const knowledgeFeature: Feature = { routes: [] };
