import { Vibration } from 'react-native';

import { CALL_VIBRATION } from '@/services/notifications';

import chime from '../../../../assets/call.wav';

let audio: HTMLAudioElement | undefined;

/** Loads the chime ahead of the call. */
export function prepareCallSound(): void {
  if (audio) return;
  const element = new Audio(String(chime));
  // Safari plays only an element that was touched during a tap.
  document.addEventListener('click', () => element.paused && element.load(), { once: true });
  audio = element;
}

export async function playCallSound(): Promise<void> {
  // A browser's pattern starts with a buzz, not a pause.
  Vibration.vibrate(CALL_VIBRATION.slice(1));
  if (audio) audio.currentTime = 0;
  await audio?.play();
}
