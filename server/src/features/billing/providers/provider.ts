import type { Language } from '@vetpractice/contract/api';
import type { Invoice, OnlineMethod } from '@vetpractice/contract/billing';

export type ProviderName = 'paypal' | 'klarna' | 'stand_in';

export interface PayPalAccount {
  apiUrl: string;
  scriptUrl: string;
  sandbox: boolean;
  clientId: string;
  secret: string;
  webhookId: string;
  /** Google's script; null while Google Pay is off. */
  googlePayScriptUrl: string | null;
  /** The text of Apple's domain association file; null while Apple Pay is off. */
  applePayDomainFile: string | null;
}

export interface KlarnaAccount {
  apiUrl: string;
  sandbox: boolean;
  username: string;
  secret: string;
  country: string;
}

export interface Checkout {
  attemptId: string;
  method: OnlineMethod;
  invoice: Invoice;
  language: Language;
  /** The attempt's own address; `return`, `cancel`, `notify` and our pages lie below it. */
  pagesUrl: string;
}

export interface Money {
  cents: number;
  currency: string;
}

/** What a provider says of an attempt. */
export type Standing =
  | { is: 'waiting' | 'capturing' | 'failed' }
  /** No money moved here, because the provider already holds some for the same bill. */
  | { is: 'duplicate' }
  /** The payer agreed. No money moves unless `capture` is called, which may be done again. */
  | { is: 'approved'; money: Money; capture(): Promise<Standing> }
  | { is: 'received'; money: Money; paymentRef: string };

/** Each call throws `ProviderFailure` when the provider gives no usable answer. */
export interface PaymentProvider {
  start(checkout: Checkout): Promise<{ sessionRef: string; url: string } | 'duplicate'>;
  read(sessionRef: string): Promise<Standing>;
  /** Makes the session unpayable. Absent where money only moves when this server captures it. */
  withdraw?(sessionRef: string): Promise<void>;
}

/** Its message is logged, so it quotes nothing that was sent. */
export class ProviderFailure extends Error {
  override name = 'ProviderFailure';
}
