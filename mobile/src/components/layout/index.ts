export * from './Boxes';
export * from './DesignProvider';
export * from './Pages';
export { useIsWide, WidePages } from './pageWidth';
export * from './TabFrame';
export { goBack } from './TopBar';
export * from './WelcomePage';
