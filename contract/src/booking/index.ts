export * from './appointment';
export * from './closures';
export * from './endpoints';
export * from './hours';
export * from './moves';
export * from './planSlots';
export * from './slots';
