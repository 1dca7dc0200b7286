export * from './callVibration';
export * from './notifier';
export * from './permission';
export type * from './types';
export * from './useNotificationTaps';
