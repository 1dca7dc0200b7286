import type { plans as english } from '../en/plans';

export const plans: typeof english = {
  upcoming: 'Nächste 7 Tage',
  add: 'Zum Plan hinzufügen',
  edit: 'Planeintrag bearbeiten',
  groups: { overdue: 'Überfällig', due: 'Fällig', done: 'Erledigt' },
  kinds: { vaccination: 'Impfung', treatment: 'Behandlung', home_task: 'Für zu Hause' },
  dueToday: 'Heute fällig',
  dueTomorrow: 'Morgen fällig',
  dueOn: 'Fällig am {{date}}',
  wasDue: 'Überfällig, geplant für {{date}}',
  doneOn: 'Erledigt am {{date}}',
  skipped: 'Ausgelassen, geplant für {{date}}',
  repeats_one: 'täglich',
  repeats_other: 'alle {{count}} Tage',
  next: 'Als Nächstes: {{title}} · {{due}}',
  markDone: 'Als erledigt markieren: {{title}}',
  undo: 'Rückgängig',
  doneAgain_one: 'Erledigt. Morgen wieder fällig.',
  doneAgain_other: 'Erledigt. In {{count}} Tagen wieder fällig.',
  empty: {
    title: 'Nichts geplant',
    owner: 'Impfungen, Behandlungen und Aufgaben erscheinen hier, sobald Ihre Praxis sie plant.',
    staff: 'Planen Sie eine Impfung, Behandlung oder Aufgabe. Die App erinnert die Halter daran.',
  },
  fields: {
    kind: 'Art',
    kindHelp: 'Aufgaben für zu Hause haken die Halter selbst ab.',
    title: 'Was ist zu tun',
    dueOn: 'Fällig am',
    repeatDays: 'Wiederholen nach (Tagen)',
    repeatHelp: 'Gezählt ab dem Tag der Erledigung.',
  },
  skip: {
    action: 'Eintrag auslassen',
    question: '„{{title}}“ auslassen?',
    consequence: 'Der Eintrag steht dann als ausgelassen unter Erledigt. Die Erinnerungen enden.',
    endsRepeats: 'Die Wiederholung endet. Soll nur dieses Mal entfallen, ändern Sie das Datum.',
    confirm: 'Auslassen',
  },
  errors: {
    plan_item_closed: 'Dieser Eintrag ist schon erledigt oder ausgelassen',
    plan_repeat_changed:
      'Die nächste Wiederholung wurde inzwischen erledigt oder geändert. Deshalb bleibt dies erledigt.',
    plan_pet_deceased: 'Für ein verstorbenes Tier lässt sich nichts planen',
  },
};
