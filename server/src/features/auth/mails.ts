import type { Language } from '@vetpractice/contract/api';

import type { Mail } from '../../platform/mail/mail';

type Wording<Facts> = Record<Language, (facts: Facts) => Pick<Mail, 'subject' | 'text'>>;

export const CODE_MAIL: Wording<{ code: string }> = {
  en: ({ code }) => ({
    subject: `${code} is your sign-in code`,
    text: `Your sign-in code is ${code}. It works once, for 10 minutes.\n\nIf you did not ask for it, ignore this mail.`,
  }),
  de: ({ code }) => ({
    subject: `${code} ist Ihr Anmeldecode`,
    text: `Ihr Anmeldecode lautet ${code}. Er gilt einmal, für 10 Minuten.\n\nWenn Sie ihn nicht angefordert haben, ignorieren Sie diese E-Mail.`,
  }),
};

export const LINK_MAIL: Wording<{ link: string }> = {
  en: ({ link }) => ({
    subject: 'Your sign-in link',
    text: `Many wrong codes were tried for your address, so here is a link instead. It works once, for 10 minutes.\n\n${link}`,
  }),
  de: ({ link }) => ({
    subject: 'Ihr Anmeldelink',
    text: `Für Ihre Adresse wurden viele falsche Codes eingegeben, daher erhalten Sie einen Link. Er gilt einmal, für 10 Minuten.\n\n${link}`,
  }),
};

export const INVITATION_MAIL: Wording<{ practice: string; code: string; link: string }> = {
  en: ({ practice, code, link }) => ({
    subject: `${practice} invites you to its app`,
    text: `${practice} invites you to its app.\n\nOpen this link to join:\n${link}\n\nOr enter the invitation code ${code} in the app, with this e-mail address.`,
  }),
  de: ({ practice, code, link }) => ({
    subject: `${practice} lädt Sie in die Praxis-App ein`,
    text: `${practice} lädt Sie in die Praxis-App ein.\n\nÖffnen Sie diesen Link:\n${link}\n\nOder geben Sie in der App den Einladungscode ${code} ein, zusammen mit dieser E-Mail-Adresse.`,
  }),
};

export const DELETION_MAIL: Wording<{ days: number }> = {
  en: ({ days }) => ({
    subject: 'Your account is deleted',
    text: `You are signed out everywhere, and your future appointments are cancelled.\n\nSigning in within ${days} days brings the account back. After that your login and contact details are erased. Invoices, signed documents and clinical records stay with the practice.`,
  }),
  de: ({ days }) => ({
    subject: 'Ihr Konto ist gelöscht',
    text: `Sie sind überall abgemeldet, und Ihre künftigen Termine sind abgesagt.\n\nEine Anmeldung binnen ${days} Tagen stellt das Konto wieder her. Danach werden Zugang und Kontaktdaten gelöscht. Rechnungen, unterschriebene Dokumente und Behandlungsunterlagen bleiben bei der Praxis.`,
  }),
};
