// On Android this view takes every touch that reaches it, so it goes around content, never over it.
export { GestureHandlerRootView as GestureRoot } from 'react-native-gesture-handler';
