import type { Html } from '@vetpractice/contract/html';

export interface Printout {
  /** Names the file. */
  title: string;
  /** A whole document that needs no network, with `@page { size: A4; margin: 16mm }`. */
  page: Html;
}

/** The title without what a file's name can't hold. Users' text goes into titles. */
export function fileNameOf({ title }: Printout): string {
  const words = title.replace(/[^\p{L}\p{M}\p{N}-]+/gu, ' ').trim();
  return [...words].slice(0, 60).join('').trim();
}
