export * from './appointment';
export * from './moves';
