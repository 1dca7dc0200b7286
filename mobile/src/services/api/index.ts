export * from './RequestFailure';
export * from './client';
export * from './connectivity';
export * from './errorText';
export * from './origin';
