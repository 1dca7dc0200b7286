import { loadAnimatedParts } from './useAnimatedParts';

export type ToastTone = 'good' | 'bad' | 'info';

export function showToast(message: string, tone: ToastTone = 'info'): void {
  loadAnimatedParts(({ presentToast }) => presentToast(message, tone));
}
