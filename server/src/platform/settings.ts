import path from 'node:path';

import envPaths from 'env-paths';
import { z } from 'zod';

import { SetupError } from './refusal';

export interface Settings {
  host: string;
  port: number;
  dataDir: string;
  databaseUrl?: string;
  smtpUrl?: string;
  mailFrom: string;
  /** With no slash at the end. Empty until the server listens, if it is not set. */
  publicUrl: string;
  /** Addresses or ranges whose `X-Forwarded-For` is believed. */
  trustedProxies: string[];
  logLevel: string;
  backupsKept: number;
  /** Only the demo and tests turn this on; no variable does. */
  paymentStandIn: boolean;
}

const wholeNumber = (min: number, max: number): z.ZodType<number> => {
  const error = `a whole number from ${min} to ${max}`;
  return z.coerce.number(error).int(error).min(min, error).max(max, error);
};

const address = z.union(
  [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
  'a list of IP addresses or ranges, such as 127.0.0.1,10.0.0.0/8',
);

const environmentSchema = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: wholeNumber(0, 65_535).default(3000),
  DATA_DIR: z.string().default(envPaths('vetpractice', { suffix: '' }).data),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'an address such as postgres://user:password@host/database')
    .optional(),
  SMTP_URL: z
    .url({ protocol: /^smtps?$/, error: 'an address such as smtps://user:password@host' })
    .optional(),
  MAIL_FROM: z.string().includes('@', 'an e-mail address').optional(),
  PUBLIC_URL: z
    .url({ protocol: /^https?$/, error: 'an address such as https://vet.example.com', abort: true })
    .refine((url) => new URL(url).pathname === '/', 'an address with no path')
    .transform((url) => new URL(url).origin)
    .default(''),
  TRUSTED_PROXIES: z
    .string()
    .transform((list) => list.split(/[\s,]+/))
    .pipe(z.array(address))
    .default([]),
  LOG_LEVEL: z
    .string()
    .toLowerCase()
    .pipe(z.enum(['silent', 'error', 'warn', 'info'], 'silent, error, warn or info'))
    .default('info'),
  BACKUPS_KEPT: wholeNumber(1, 365).default(7),
});

export function readSettings(environment: NodeJS.ProcessEnv): Settings {
  const given = Object.entries(environment).map(([name, value]) => [
    name,
    value?.trim() || undefined,
  ]);
  const { data, error } = environmentSchema.safeParse(Object.fromEntries(given));
  if (error) {
    const [issue] = error.issues;
    throw new SetupError(`${String(issue?.path[0])} must be ${issue?.message}.`);
  }
  const mailDomain = data.PUBLIC_URL ? new URL(data.PUBLIC_URL).hostname : 'localhost';
  return {
    host: data.HOST,
    port: data.PORT,
    dataDir: path.resolve(data.DATA_DIR),
    databaseUrl: data.DATABASE_URL,
    smtpUrl: data.SMTP_URL,
    mailFrom: data.MAIL_FROM ?? `no-reply@${mailDomain}`,
    publicUrl: data.PUBLIC_URL,
    trustedProxies: data.TRUSTED_PROXIES,
    logLevel: data.LOG_LEVEL,
    backupsKept: data.BACKUPS_KEPT,
    paymentStandIn: false,
  };
}

export function unwritableDataDir(dataDir: string, error: unknown): SetupError {
  const { code } = error as NodeJS.ErrnoException;
  return new SetupError(`DATA_DIR ${dataDir} can't be written (${code}).`);
}

export function filesDir(settings: Settings): string {
  return path.join(settings.dataDir, 'files');
}

export function mailDir(settings: Settings): string {
  return path.join(settings.dataDir, 'mail');
}
