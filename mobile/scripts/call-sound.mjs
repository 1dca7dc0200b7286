// Writes assets/call.wav: a rising three-note chime, played twice.
import { writeFileSync } from 'node:fs';

const RATE = 16_000;
const SECONDS = 2.6;
const PEAK = 0.9 * 0x7fff;
/** G5, B5 and D6: high enough to carry from a phone's speaker over a car's noise. */
const PITCHES = [784, 988, 1175];
const NOTES = [0, 1.1].flatMap((start) =>
  PITCHES.map((pitch, index) => ({ pitch, start: start + index * 0.2 })),
);

function bell(pitch, age) {
  if (age < 0) return 0;
  const partial = (multiple, level, decay) =>
    level * Math.exp(-decay * age) * Math.sin(2 * Math.PI * pitch * multiple * age);
  return Math.min(age / 0.005, 1) * (partial(1, 1, 4.5) + partial(2, 0.3, 8) + partial(3, 0.1, 14));
}

const wave = Array.from({ length: RATE * SECONDS }, (_, index) =>
  NOTES.reduce((sum, { pitch, start }) => sum + bell(pitch, index / RATE - start), 0),
);
const loudest = wave.reduce((most, sample) => Math.max(most, Math.abs(sample)));

const file = Buffer.alloc(44 + 2 * wave.length);
file.write('RIFF', 0);
file.writeUInt32LE(file.length - 8, 4);
file.write('WAVEfmt ', 8);
file.writeUInt32LE(16, 16);
file.writeUInt16LE(1, 20); // PCM
file.writeUInt16LE(1, 22); // mono
file.writeUInt32LE(RATE, 24);
file.writeUInt32LE(2 * RATE, 28);
file.writeUInt16LE(2, 32);
file.writeUInt16LE(16, 34);
file.write('data', 36);
file.writeUInt32LE(2 * wave.length, 40);
wave.forEach((sample, index) =>
  file.writeInt16LE(Math.round((sample / loudest) * PEAK), 44 + 2 * index),
);
writeFileSync(new URL('../assets/call.wav', import.meta.url), file);
