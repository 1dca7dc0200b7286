export * from './endpoint';
export * from './errors';
export * from './fields';
export * from './lists';
export * from './subjects';
