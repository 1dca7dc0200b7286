export * from './age';
export * from './clients';
export * from './pet';
export * from './petInput';
export * from './petRoutes';
