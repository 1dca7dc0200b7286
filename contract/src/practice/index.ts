export * from './practice';
export * from './team';
