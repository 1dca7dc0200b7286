// Everything that needs Reanimated, as one chunk: split in two, the bundler would move what they
// share into the start-up bundle.
export { SheetSurface } from './SheetSurface';
export { presentToast, ToastStack } from './ToastStack';
