export * from './catalogue';
export * from './certificate';
export * from './deceased';
export * from './due';
export * from './status';
export * from './vaccination';
export * from './wording';
