export * from './pet';
