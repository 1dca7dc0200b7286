export * from './answers';
export * from './document';
export * from './formFields';
export * from './signature';
export * from './templates';
