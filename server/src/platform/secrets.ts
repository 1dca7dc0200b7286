import { hash, randomBytes } from 'node:crypto';

/** 256 random bits that are safe in a URL. */
export function randomSecret(): string {
  return randomBytes(32).toString('hex');
}

export function digestOf(text: string): string {
  return hash('sha256', text);
}
