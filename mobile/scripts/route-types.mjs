// Writes .expo/types/router.d.ts, so that the type check knows the routes without a dev server.
import { expo } from './expo.mjs';

expo('customize', 'tsconfig.json');
