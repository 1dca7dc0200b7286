import type { settings as english } from '../en/settings';

export const settings: typeof english = {
  preferences: 'Allgemein',
  account: 'Konto',
  language: 'Sprache',
  workplace: 'Arbeitsplatz',
  switchTo: { owner: 'Zu meinen Tieren wechseln', staff: 'Zum Praxismodus wechseln' },
  switchToHint: { owner: 'Die App als Tierhalter nutzen', staff: 'Heute, Patienten, Abrechnung' },
  signOut: 'Abmelden',
  signOutQuestion: 'Abmelden?',
  signOutEffect: 'Gespeicherte Dateien und Erinnerungen werden von diesem Gerät entfernt.',
  profile: {
    title: 'Profil',
    address: 'Anschrift',
    addressHelp: 'Sie steht auf Ihren Rechnungen.',
  },
  practices: {
    title: 'Verbundene Praxen',
    none: 'Noch keine Praxis',
    noneHint: 'Bitten Sie Ihre Praxis um eine Einladung und geben Sie den Code hier ein.',
    redeem: 'Einladung eingeben',
    call: '{{name}} unter {{phone}} anrufen',
  },
  delete: {
    title: 'Konto löschen',
    action: 'Mein Konto löschen',
    question: 'Ihr Konto löschen?',
    done: 'Ihr Konto ist gelöscht. Eine Anmeldung binnen {{days}} Tagen macht das rückgängig.',
    now: {
      title: 'Sofort',
      text: 'Sie werden überall abgemeldet, und Ihre künftigen Termine werden abgesagt.',
    },
    undo: {
      title: '{{days}} Tage lang',
      text: 'Eine erneute Anmeldung stellt Ihr Konto wieder her. Abgesagte Termine bleiben abgesagt.',
    },
    erased: {
      title: 'Nach {{days}} Tagen',
      text: 'Zugang, Verbindungen zu Praxen, Kontaktdaten, gespeicherte E-Mails und öffentliche Impfnachweise werden gelöscht.',
    },
    kept: {
      title: 'Was bleibt',
      text: 'Rechnungen, unterschriebene Dokumente und Behandlungsunterlagen bleiben bei der Praxis.',
    },
  },
};
