import { type DayCode, dayCodeOf } from '@vetpractice/contract/checkin';
import type { CalendarDate } from '@vetpractice/contract/time';
import { CryptoDigestAlgorithm, digest } from 'expo-crypto';

const BLOCK_BYTES = 64;

async function sha256(bytes: Uint8Array<ArrayBuffer>): Promise<Uint8Array<ArrayBuffer>> {
  return new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes));
}

/** RFC 2104, because expo-crypto has digests but no HMAC. */
export async function hmacSha256(
  key: Uint8Array<ArrayBuffer>,
  message: Uint8Array,
): Promise<Uint8Array> {
  const block = new Uint8Array(BLOCK_BYTES);
  block.set(key.length > BLOCK_BYTES ? await sha256(key) : key);
  const keyed = (pad: number, rest: Uint8Array): Promise<Uint8Array> =>
    sha256(Uint8Array.from([...block.map((byte) => byte ^ pad), ...rest]));
  return keyed(0x5c, await keyed(0x36, message));
}

export async function computeDayCode(
  practiceId: string,
  checkinSecret: string,
  date: CalendarDate,
): Promise<DayCode> {
  const utf8 = new TextEncoder();
  return dayCodeOf(practiceId, await hmacSha256(utf8.encode(checkinSecret), utf8.encode(date)));
}

/** "123 456" is easier to carry across a room. */
export function spacedDigits({ digits }: DayCode): string {
  return `${digits.slice(0, 3)} ${digits.slice(3)}`;
}
