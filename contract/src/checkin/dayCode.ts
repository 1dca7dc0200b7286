export const CHECKIN_DIGITS = 6;

/** What reception shows for one day. */
export interface DayCode {
  /** The QR's text. */
  payload: string;
  digits: string;
}

/** `mac` is the HMAC-SHA-256 of the practice's date, keyed with its `checkinSecret`. */
export function dayCodeOf(practiceId: string, mac: Uint8Array): DayCode {
  const hex = Array.from(mac, (byte) => byte.toString(16).padStart(2, '0')).join('');
  // RFC 4226's truncation, with the offset from the last byte as in RFC 6238.
  const bytes = new DataView(mac.buffer, mac.byteOffset, mac.byteLength);
  const truncated = bytes.getUint32(bytes.getUint8(mac.length - 1) & 0x0f) & 0x7fffffff;
  return {
    payload: `${practiceId}:${hex}`,
    digits: String(truncated % 10 ** CHECKIN_DIGITS).padStart(CHECKIN_DIGITS, '0'),
  };
}

/** Whether a QR could be some practice's on some day. The app sends no other. */
export function looksLikePayload(text: string): boolean {
  return /^[0-9a-f-]{36}:[0-9a-f]{64}$/i.test(text.trim());
}
