export * from './pages';
export * from './queryClient';
export * from './reads';
export * from './refresh';
