export { confirm } from './ConfirmDialog';
export * from './OverlayHost';
export * from './Sheet';
export * from './showToast';
