export * from './endpoints';
export * from './invoice';
export * from './lines';
export * from './states';
export * from './totals';
