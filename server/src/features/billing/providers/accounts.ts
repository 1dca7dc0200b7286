import { ONLINE_METHODS, type OnlineMethod } from '@vetpractice/contract/billing';
import { eq } from 'drizzle-orm';

import type { Context } from '../../../platform/context';
import { paymentAccounts } from '../tables';
import { klarnaProvider } from './klarna';
import { payPalProvider } from './paypal';
import {
  ProviderFailure,
  type KlarnaAccount,
  type PaymentProvider,
  type PayPalAccount,
  type ProviderName,
} from './provider';
import { standInProvider } from './standIn';

export interface Accounts {
  paypal: PayPalAccount | null;
  klarna: KlarnaAccount | null;
}

export async function readAccounts({ db }: Context, practiceId: string): Promise<Accounts> {
  const [row] = await db
    .select()
    .from(paymentAccounts)
    .where(eq(paymentAccounts.practiceId, practiceId));
  return row ?? { paypal: null, klarna: null };
}

/** Replaces the accounts that `changes` names; null removes one. */
export async function storeAccounts(
  { db }: Context,
  practiceId: string,
  changes: Partial<Accounts>,
): Promise<void> {
  await db
    .insert(paymentAccounts)
    .values({ practiceId, ...changes })
    .onConflictDoUpdate({ target: paymentAccounts.practiceId, set: changes });
}

/** Who carries `method` for a practice; null if it is not set up. */
export function carrierOf(
  { settings }: Context,
  { paypal, klarna }: Accounts,
  method: OnlineMethod,
): ProviderName | null {
  const setUp = {
    paypal,
    apple_pay: paypal?.applePayDomainFile,
    google_pay: paypal?.googlePayScriptUrl,
    klarna,
  };
  if (setUp[method]) return method === 'klarna' ? 'klarna' : 'paypal';
  return settings.paymentStandIn && !paypal && !klarna ? 'stand_in' : null;
}

export function offeredMethods(context: Context, accounts: Accounts): OnlineMethod[] {
  return ONLINE_METHODS.filter((method) => carrierOf(context, accounts, method));
}

export async function providerOf(
  context: Context,
  { practiceId, provider }: { practiceId: string; provider: ProviderName | null },
): Promise<PaymentProvider> {
  const { paypal, klarna } = await readAccounts(context, practiceId);
  if (provider === 'paypal' && paypal) return payPalProvider(paypal);
  if (provider === 'klarna' && klarna) return klarnaProvider(klarna);
  if (provider === 'stand_in' && context.settings.paymentStandIn) return standInProvider;
  throw new ProviderFailure(`${provider} is not set up`);
}
