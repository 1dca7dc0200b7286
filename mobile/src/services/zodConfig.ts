import { config } from 'zod';

// Runs before any schema is built. The web build's content security policy allows no generated
// code, and Hermes gains nothing from it.
config({ jitless: true });
