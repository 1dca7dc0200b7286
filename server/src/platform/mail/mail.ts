import { randomUUID } from 'node:crypto';
import { mkdir, readdir, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { and, eq, sql } from 'drizzle-orm';
import { createTransport, type SendMailOptions } from 'nodemailer';

import type { Context } from '../context';
import { PARTIAL_SUFFIX } from '../disk';
import { enqueue, type Job } from '../outbox/jobs';
import { outbox } from '../outbox/tables';
import { digestOf } from '../secrets';
import { filesDir, mailDir, type Settings } from '../settings';

export interface Mail {
  to: string;
  subject: string;
  text: string;
  /** Usually the practice's name. */
  senderName?: string;
}

const SMTP_TIMEOUTS = { connectionTimeout: 10_000, greetingTimeout: 10_000, socketTimeout: 30_000 };

/** Ends each file's name, so that a person's stored mail can be found and erased. */
function fileSuffix(address: string): string {
  return `-${digestOf(address).slice(0, 16)}.eml`;
}

let storedSoFar = 0;

async function store(
  { settings, clock }: Context,
  to: string,
  message: SendMailOptions,
): Promise<void> {
  const order = String(storedSoFar++ % 1e6).padStart(6, '0');
  const name = `${clock.now().replace(/\D/g, '')}-${order}-${randomUUID().slice(0, 8)}`;
  const composed = await createTransport({ streamTransport: true }).sendMail(message);
  const folder = mailDir(settings);
  await mkdir(folder, { recursive: true, mode: 0o700 });
  // Among the uploads, where what a crash leaves half written is swept away.
  const unfinished = path.join(filesDir(settings), name + PARTIAL_SUFFIX);
  await writeFile(unfinished, composed.message, { mode: 0o600, flush: true });
  await rename(unfinished, path.join(folder, name + fileSuffix(to)));
}

function sender({ mailFrom }: Settings, name?: string): SendMailOptions['from'] {
  return name && !mailFrom.includes('<') ? { name, address: mailFrom } : mailFrom;
}

export const mailJob: Job<Mail> = {
  kind: 'mail',
  async run(context, { to, subject, text, senderName }) {
    const { settings, log } = context;
    const message = { from: sender(settings, senderName), to, subject, text };
    if (!settings.smtpUrl) return store(context, to, message);
    try {
      await createTransport({ url: settings.smtpUrl, ...SMTP_TIMEOUTS }).sendMail(message);
    } catch (error) {
      // The server's wording may quote the address, so only its numbers are logged.
      const { code, command, responseCode } = error as Record<string, string | number | undefined>;
      const noSuchMailbox = command === 'RCPT TO' && [550, 553].includes(Number(responseCode));
      const unknownUser = noSuchMailbox && /\b5\.1\.[13]\b/.test(String(error));
      if (!unknownUser) throw new Error(`Mail not sent: ${code} ${command} ${responseCode ?? ''}`);
      log.warn({ responseCode }, 'mail dropped: no such mailbox');
    }
  },
};

/** Call it in the transaction that the mail is about. */
export function sendMail(context: Context, mail: Mail): Promise<void> {
  return enqueue(context, mailJob, mail);
}

/** The files of the mail stored for `address`, oldest first. */
export async function storedMailFiles(settings: Settings, address: string): Promise<string[]> {
  const folder = mailDir(settings);
  await mkdir(folder, { recursive: true, mode: 0o700 });
  const suffix = fileSuffix(address);
  const names = (await readdir(folder)).filter((name) => name.endsWith(suffix));
  return names.sort().map((name) => path.join(folder, name));
}

export async function eraseMail({ db, settings }: Context, address: string): Promise<void> {
  await db
    .delete(outbox)
    .where(and(eq(outbox.kind, mailJob.kind), sql`${outbox.payload}->>'to' = ${address}`));
  for (const file of await storedMailFiles(settings, address)) await rm(file, { force: true });
}
