export * from './arrival';
export * from './board';
export * from './call';
export * from './dayCode';
export * from './display';
export * from './queue';
