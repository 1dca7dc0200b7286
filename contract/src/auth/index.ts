export * from './account';
export * from './invitations';
export * from './signIn';
export * from './user';
