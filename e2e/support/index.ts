export { expect } from '@playwright/test';

export * from './checks';
export * from './chromium';
export * from './devices';
export * from './fixtures';
