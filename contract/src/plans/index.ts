export * from './planItem';
export * from './rules';
