import type { Species } from '@vetpractice/contract/pets';

import { palette } from '../../../constants/palette';
import { dot, line, oval, patch, type Shape } from './shapes';

const DARK = '#33293A';
const MILK = '#FFFDF7';
const ROSE = '#F7A8B2';
const HONEY = '#EDB273';
const COCOA = '#9A6238';
const SLATE = '#A3ACC6';
const SLATE_DARK = '#7C86A6';
const CHESTNUT = '#C9834F';
const MANE = '#5F3D2E';
const SAND = '#F3D9BD';
const FAWN = '#D9BFA9';
const AMBER = '#F6A93B';
const LEAF = '#92CF9B';
const MOSS = '#4F9D73';
const CORAL = '#FF9770';
const CORAL_DARK = '#EE7048';

function eye(x: number, y: number): Shape[] {
  return [dot(x, y, 3.3, DARK), dot(x + 1.1, y - 1.2, 1.1, MILK)];
}

function eyes(spread: number, y: number): Shape[] {
  return [...eye(48 - spread, y), ...eye(48 + spread, y)];
}

function cheeks(spread: number, y: number): Shape[] {
  return [oval(48 - spread, y, 4.2, 2.8, ROSE), oval(48 + spread, y, 4.2, 2.8, ROSE)];
}

/** A nose with the two curves of a mouth below it. */
function snout(y: number, nose: string): Shape[] {
  return [
    line(`M48 ${y}v4q-2.5 4-6 1.5M48 ${y + 4}q2.5 4 6 1.5`, DARK, 1.5),
    patch(`M44.5 ${y - 3}h7q2 .5 .5 2.5l-3 3q-1 .8-2 0l-3-3q-1.5-2 .5-2.5Z`, nose),
  ];
}

export const ANIMALS: Record<Species, Shape[]> = {
  dog: [
    oval(48, 96, 25, 26, HONEY),
    oval(48, 98, 12, 17, MILK),
    line('M32 74Q48 85 64 74', palette.deepBlue, 5),
    dot(48, 84, 3.6, AMBER),
    oval(48, 49, 25, 26, HONEY),
    patch('M45 23.2H51Q51 44 57 53H39Q45 44 45 23.2Z', MILK),
    oval(48, 61, 15, 12.5, MILK),
    oval(23, 45, 9.5, 20, COCOA, 18),
    oval(73, 45, 9.5, 20, COCOA, -18),
    ...eyes(10.5, 46),
    patch('M44 63H52V67a4 4 0 0 1-8 0Z', ROSE),
    ...snout(57, DARK),
    oval(48, 55.5, 5.2, 3.6, DARK),
  ],
  cat: [
    oval(48, 98, 24, 27, SLATE),
    oval(48, 96, 11, 17, MILK),
    patch('M21 46Q18 26 23 18Q25 16 28 18L44 31ZM75 46Q78 26 73 18Q71 16 68 18L52 31Z', SLATE),
    patch('M25.5 36Q24.5 28 26.5 24L36 31.5ZM70.5 36Q71.5 28 69.5 24L60 31.5Z', ROSE),
    oval(48, 52, 29, 24, SLATE),
    line('M48 30V38M41 31L42 36M55 31L54 36', SLATE_DARK, 2.8),
    oval(48, 63, 13, 10, MILK),
    ...eyes(12, 50),
    ...snout(59, ROSE),
    line('M29 58L14 55M29 63L15 65M67 58L82 55M67 63L81 65', DARK, 1.2),
  ],
  horse: [
    patch('M52 22Q76 26 77 54Q78 74 86 96H56Z', MANE),
    patch('M34 56L28 100H76Q68 76 66 46Z', CHESTNUT),
    oval(33, 22, 5.5, 11, CHESTNUT, -18),
    oval(63, 22, 5.5, 11, CHESTNUT, 18),
    oval(33, 22, 2.3, 6, SAND, -18),
    oval(63, 22, 2.3, 6, SAND, 18),
    patch('M28 42Q28 21 48 21Q68 21 68 42L63 70H33Z', CHESTNUT),
    patch('M48 32Q54 42 51 62H45Q42 42 48 32Z', MILK),
    oval(48, 70, 17.5, 13.5, SAND),
    patch('M38 24Q43 13 54 17Q61 21 58 32Q53 31 51 27Q48 36 38 36Q41 30 38 24Z', MANE),
    ...eyes(11.5, 46),
    oval(41, 67, 2, 2.8, MANE, -15),
    oval(55, 67, 2, 2.8, MANE, 15),
    line('M43 75Q48 79 53 75', MANE, 1.6),
  ],
  small_animal: [
    oval(48, 100, 22, 24, FAWN),
    oval(48, 100, 11, 15, MILK),
    oval(36, 27, 8, 20, FAWN, -10),
    oval(62, 28, 8, 20, FAWN, 18),
    oval(36, 27, 3.6, 13, ROSE, -10),
    oval(62, 28, 3.6, 13, ROSE, 18),
    oval(48, 60, 25, 21, FAWN),
    oval(48, 69, 11.5, 9.5, MILK),
    ...eyes(11, 57),
    ...cheeks(17, 65),
    ...snout(65, ROSE),
  ],
  bird: [
    line('M48 27Q47 18 41 15M48 27Q49 17 54 13M49 27Q54 21 60 21', palette.deepBlue, 3.6),
    patch('M22 54Q22 24 48 24Q74 24 74 54L78 100H18Z', palette.periwinkle),
    oval(48, 92, 18, 22, MILK),
    oval(38, 49, 12, 13, MILK),
    oval(58, 49, 12, 13, MILK),
    oval(20, 80, 8, 18, palette.deepBlue, 10),
    oval(76, 80, 8, 18, palette.deepBlue, -10),
    ...eyes(10, 47),
    ...cheeks(15, 55),
    patch('M42 54Q48 48 54 54Q53 61 48 65Q43 61 42 54Z', AMBER),
  ],
  reptile: [
    oval(48, 82, 40, 34, MOSS),
    line('M12 72L24 76L20 90M84 72L72 76L76 90M24 76L32 64M72 76L64 64', LEAF, 2),
    oval(48, 90, 19, 22, SAND),
    line('M32 86H64M48 76V96', FAWN, 1.6),
    oval(48, 64, 13, 14, LEAF),
    oval(48, 45, 24, 21, LEAF),
    dot(48, 30, 2.4, MOSS),
    dot(41, 32, 1.6, MOSS),
    dot(55, 32, 1.6, MOSS),
    ...eyes(11, 44),
    ...cheeks(16, 52),
    line('M41 53Q48 60 55 53', DARK, 1.6),
  ],
  other: [
    patch('M64 52Q74 36 85 36Q87 44 81 52Q87 60 85 68Q74 68 64 52Z', CORAL_DARK),
    patch('M36 34Q44 20 58 25Q56 32 60 40ZM42 70Q47 81 57 79L56 66Z', CORAL_DARK),
    oval(44, 52, 27, 21, CORAL),
    line('M52 35Q60 52 52 69', MILK, 5.5),
    oval(44, 59, 7, 4, CORAL_DARK, 25),
    ...eye(30, 47),
    line('M21 56Q25 60 30 58', DARK, 1.6),
    dot(19, 31, 3, palette.periwinkle),
    dot(27, 21, 4, palette.periwinkle),
  ],
};
