import { readFileSync } from 'node:fs';

import { Argument, Command } from 'commander';
import { z } from 'zod';

import { PAYPAL_WEBHOOK_PATH } from '../features/billing/pages/payPalWebhook';
import { hasLiveAttempts } from '../features/billing/payments/attempts';
import {
  offeredMethods,
  readAccounts,
  storeAccounts,
  type Accounts,
} from '../features/billing/providers/accounts';
import { practices } from '../features/practice/tables';
import type { Context } from '../platform/context';
import { SetupError } from '../platform/refusal';
import { readOptions } from './readOptions';
import { withDatabase } from './withDatabase';

const ADDRESSES = {
  live: {
    paypal: 'https://api-m.paypal.com',
    script: 'https://www.paypal.com/sdk/js',
    klarna: 'https://api.klarna.com',
  },
  sandbox: {
    paypal: 'https://api-m.sandbox.paypal.com',
    script: 'https://www.sandbox.paypal.com/sdk/js',
    klarna: 'https://api.playground.klarna.com',
  },
};
const GOOGLE_PAY_SCRIPT = 'https://pay.google.com/gp/p/js/pay.js';

const word = z.string().trim().regex(/^\S+$/, 'Give one word, with no spaces');
const commonOptions = z.object({
  mode: z
    .string()
    .trim()
    .toLowerCase()
    .pipe(z.enum(['live', 'sandbox'], 'Say live or sandbox')),
  apiUrl: z
    .url({ protocol: /^https?$/, abort: true })
    .transform((url) => new URL(url).origin)
    .refine((url) => /^(https:|http:\/\/127\.0\.0\.1(:|$))/.test(url), 'Give an https address')
    .optional(),
});
const payPalOptions = commonOptions.extend({
  clientId: word,
  webhookId: word,
  googlePay: z.boolean().optional(),
  applePay: z.string().optional(),
});
const klarnaOptions = commonOptions.extend({
  username: word,
  country: word.toUpperCase().regex(/^[A-Z]{2}$/, 'Give two letters, such as DE'),
});

/** From the environment, since arguments show in the process list and the shell's history. */
function secret(): string {
  const value = process.env.PAYMENT_SECRET?.trim();
  if (!value) throw new SetupError("Put the provider's secret in the variable PAYMENT_SECRET.");
  return value;
}

function domainFile(path: string): string {
  try {
    return readFileSync(path, 'utf8');
  } catch {
    throw new SetupError(`--apple-pay: ${path} can't be read.`);
  }
}

async function choosePractice(
  { db }: Context,
  wanted?: string,
): Promise<{ id: string; name: string }> {
  const all = await db.select({ id: practices.id, name: practices.name }).from(practices);
  if (all.length === 0) throw new SetupError('There is no practice yet. Run "vetpractice init".');
  const key = wanted?.trim().toLowerCase();
  const [only, another] = all.filter(
    ({ id, name }) => !key || [id, name.toLowerCase()].includes(key),
  );
  if (only && !another) return only;
  const list = all.map(({ id, name }) => `\n  ${id}  ${name}`).join('');
  throw new SetupError(`Name one of these with --practice:${list}`);
}

/** Applies `changes`, then prints what the practice offers. */
function setUp(command: Command, changes: Partial<Accounts> = {}): Promise<void> {
  const { practice } = command.optsWithGlobals<{ practice?: string }>();
  return withDatabase(async (context) => {
    const { id, name } = await choosePractice(context, practice);
    for (const provider of ['paypal', 'klarna'] as const) {
      if (changes[provider] === null && (await hasLiveAttempts(context, id, provider))) {
        throw new SetupError('A payment is still under way there. Remove it once that has ended.');
      }
    }
    if (Object.keys(changes).length > 0) await storeAccounts(context, id, changes);
    const accounts = await readAccounts(context, id);
    const methods = offeredMethods(context, accounts).join(', ');
    console.log(`${name} offers: ${methods || 'no online payment'}`);
    const origin = context.settings.publicUrl || 'PUBLIC_URL';
    if (accounts.paypal) console.log(`PayPal's webhook: ${origin}${PAYPAL_WEBHOOK_PATH}`);
    if (accounts.paypal?.sandbox || accounts.klarna?.sandbox) {
      console.log('A sandbox is in use: its test money marks bills as paid.');
    }
  });
}

export const paymentsCommand = new Command('payments')
  .description("show or set up a practice's ways to pay online")
  .option('--practice <id or name>', 'needed where there are several')
  .action((_options, command: Command) => setUp(command));

function providerCommand(name: string, description: string): Command {
  return paymentsCommand
    .command(name)
    .description(`${description}; the secret is read from PAYMENT_SECRET`)
    .requiredOption('--mode <live|sandbox>', "the provider's real or test system")
    .option('--api-url <address>', "in place of the provider's usual address");
}

providerCommand('paypal', 'set up PayPal, and through it Apple Pay and Google Pay')
  .requiredOption('--client-id <id>', "of the practice's PayPal app")
  .requiredOption('--webhook-id <id>', "of that app's webhook")
  .option('--google-pay', 'offer Google Pay')
  .option('--apple-pay <file>', "offer Apple Pay, with PayPal's domain association file")
  .action((options: unknown, command: Command) => {
    const { mode, apiUrl, googlePay, applePay, ...ids } = readOptions(payPalOptions, options);
    const paypal = {
      ...ids,
      secret: secret(),
      sandbox: mode === 'sandbox',
      apiUrl: apiUrl ?? ADDRESSES[mode].paypal,
      scriptUrl: ADDRESSES[mode].script,
      googlePayScriptUrl: googlePay ? GOOGLE_PAY_SCRIPT : null,
      applePayDomainFile: applePay ? domainFile(applePay) : null,
    };
    return setUp(command, { paypal });
  });

providerCommand('klarna', 'set up Klarna')
  .requiredOption('--username <name>', 'of the API credentials')
  .requiredOption('--country <code>', "of the practice's Klarna contract, such as DE")
  .action((options: unknown, command: Command) => {
    const { mode, apiUrl, ...rest } = readOptions(klarnaOptions, options);
    const address = { apiUrl: apiUrl ?? ADDRESSES[mode].klarna, sandbox: mode === 'sandbox' };
    return setUp(command, { klarna: { ...rest, ...address, secret: secret() } });
  });

paymentsCommand
  .command('remove')
  .description('stop offering a provider, and forget its credentials')
  .addArgument(new Argument('<provider>').choices(['paypal', 'klarna']))
  .action((provider: string, _options, command: Command) => setUp(command, { [provider]: null }));
