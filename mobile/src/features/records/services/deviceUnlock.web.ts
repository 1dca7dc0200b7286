import type { deviceUnlock as onPhone } from './deviceUnlock';

export const deviceUnlock: typeof onPhone = {
  supported: false,
  isSetUp: async () => false,
  ask: async () => false,
};
