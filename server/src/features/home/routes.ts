import { getHome } from '@vetpractice/contract/home';

import type { Feature } from '../../platform/feature';
import { route } from '../../platform/http/route';
import { readHome } from './readHome';

export const homeFeature: Feature = { routes: [route(getHome, readHome)] };
