import type { Feature } from '../../platform/feature';

export const bookingFeature: Feature = { routes: [] };
