export * from './medication';
export * from './record';
