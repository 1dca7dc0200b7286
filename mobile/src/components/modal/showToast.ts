import type { Action } from '../common';
import { loadAnimatedParts } from './useAnimatedParts';

export type ToastTone = 'good' | 'bad' | 'info';

export function showToast(message: string, tone: ToastTone = 'info', action?: Action): void {
  loadAnimatedParts(({ presentToast }) => presentToast(message, tone, action));
}
