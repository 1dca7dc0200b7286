import { type AudioPlayer, createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { AppState, Vibration } from 'react-native';

import { CALL_VIBRATION } from '@/services/notifications';

import chime from '../../../../assets/call.wav';

let player: AudioPlayer | undefined;

/** Loads the chime ahead of the call. */
export function prepareCallSound(): void {
  player ??= createAudioPlayer(chime);
}

export async function playCallSound(): Promise<void> {
  // In the background the notification rings and vibrates.
  if (AppState.currentState === 'background') return;
  Vibration.vibrate(CALL_VIBRATION);
  // The owner is waiting for exactly this, so it sounds on a muted phone and over the car's radio.
  await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'duckOthers' });
  await player?.seekTo(0);
  player?.play();
}
