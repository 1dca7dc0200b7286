export * from './ApiError';
export * from './client';
export * from './connectivity';
export * from './errorText';
export * from './origin';
