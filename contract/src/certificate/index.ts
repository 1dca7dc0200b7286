export * from './identity';
export * from './page';
