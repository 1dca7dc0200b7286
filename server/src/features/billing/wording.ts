import type { Language } from '@vetpractice/contract/api';
import { CURRENCY } from '@vetpractice/contract/billing';
import type { CalendarDate } from '@vetpractice/contract/time';

const LOCALES = { en: 'en-GB', de: 'de-DE' };

export function moneyText(cents: number, language: Language): string {
  return (cents / 100).toLocaleString(LOCALES[language], { style: 'currency', currency: CURRENCY });
}

export function dateText(date: CalendarDate, language: Language): string {
  return new Date(date).toLocaleDateString(LOCALES[language], {
    dateStyle: 'long',
    timeZone: 'UTC',
  });
}

const en = {
  bill: 'Bill',
  newBill: (number: string, practice: string) => `Your bill ${number} from ${practice}`,
  amountDue: (amount: string, date: string) => `Total: ${amount}, due by ${date}.`,
  inApp: 'Read it in the app:',
  transfer: (number: string) => `For a bank transfer, quote ${number}:`,
  cancelled: (number: string) => `Bill ${number} has been cancelled`,
  nothingDue: (number: string) => `Cancellation invoice ${number} undoes it. Please don't pay it.`,
  backToApp: 'Back to the app',
  giveUp: 'Cancel and go back',
  outcome: {
    received: 'Thank you, your payment has arrived.',
    failed: 'The payment did not go through.',
    open: 'Your payment is being processed.',
    capturing: 'Your payment is being processed.',
  },
  unknownPage: 'This payment link is not valid.',
  standIn: 'This is a test payment. No money moves.',
  succeed: 'Payment succeeds',
  fail: 'Payment fails',
  walletUnavailable: "This way to pay isn't available here. Go back and choose another.",
  walletFailed: "The payment wasn't accepted. Try again, or go back and choose another way.",
};

const de: typeof en = {
  bill: 'Rechnung',
  newBill: (number, practice) => `Ihre Rechnung ${number} von ${practice}`,
  amountDue: (amount, date) => `Gesamtbetrag: ${amount}, fällig am ${date}.`,
  inApp: 'In der App ansehen:',
  transfer: (number) => `Bei Überweisung geben Sie bitte ${number} an:`,
  cancelled: (number) => `Rechnung ${number} wurde storniert`,
  nothingDue: (number) => `Die Stornorechnung ${number} hebt sie auf. Bitte zahlen Sie sie nicht.`,
  backToApp: 'Zurück zur App',
  giveUp: 'Abbrechen und zurück',
  outcome: {
    received: 'Vielen Dank, Ihre Zahlung ist eingegangen.',
    failed: 'Die Zahlung ist nicht zustande gekommen.',
    open: 'Ihre Zahlung wird bearbeitet.',
    capturing: 'Ihre Zahlung wird bearbeitet.',
  },
  unknownPage: 'Dieser Zahlungslink ist nicht gültig.',
  standIn: 'Dies ist eine Testzahlung. Es fließt kein Geld.',
  succeed: 'Zahlung gelingt',
  fail: 'Zahlung schlägt fehl',
  walletUnavailable: 'Diese Zahlungsart ist hier nicht verfügbar. Bitte wählen Sie eine andere.',
  walletFailed:
    'Die Zahlung wurde nicht angenommen. Versuchen Sie es erneut oder wählen Sie eine andere Zahlungsart.',
};

export const WORDING = { en, de };
