export * from './lifecycle';
export * from './store';
export { userStorage } from './userStorage';
