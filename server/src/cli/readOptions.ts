import type { z } from 'zod';

import { SetupError } from '../platform/refusal';

/** A command's options, cleaned; a faulty one is named as it is typed. */
export function readOptions<Options>(schema: z.ZodType<Options>, options: unknown): Options {
  const { data, error } = schema.safeParse(options);
  if (!error) return data;
  const [issue] = error.issues;
  const flag = String(issue?.path[0]).replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);
  throw new SetupError(`--${flag}: ${issue?.message}.`);
}
