import type { SampleTexts } from './texts';

export const germanSamples: SampleTexts = {
  contract: {
    title: 'Behandlungsvertrag',
    paragraphs: [
      'Ich beauftrage die Praxis, mein Tier zu untersuchen und zu behandeln. Das Tier gehört mir, oder ich handle mit Zustimmung der Person, der es gehört. Ich bin volljährig.',
      'Die Praxis erklärt mir den Befund, die vorgeschlagene Behandlung und die voraussichtlichen Kosten, bevor sie über die Untersuchung hinaus tätig wird. Bin ich im Notfall nicht erreichbar, darf sie tun, was nötig ist, um das Leben des Tieres zu retten oder ihm Leiden zu ersparen.',
      'Untersuchung, Behandlung, Arzneimittel und Laborleistungen bezahle ich bis zu dem Tag, den die Rechnung nennt. Geschuldet ist eine sorgfältige Behandlung; eine Heilung kann nicht zugesagt werden.',
      'Kann ich einen Termin nicht wahrnehmen, sage ich ihn so früh wie möglich ab.',
    ],
  },
  anaesthesia: {
    title: 'Narkoseaufklärung',
    paragraphs: [
      'Manche Untersuchungen und Behandlungen erfordern eine Sedierung oder Vollnarkose. Außer im Notfall spricht die Praxis vorher mit mir darüber.',
      'Jede Narkose birgt ein Risiko, auch bei einem gesunden Tier und sorgfältiger Überwachung. Dazu gehören allergische Reaktionen, Störungen von Atmung oder Kreislauf und in seltenen Fällen der Tod. Alter, Übergewicht und Vorerkrankungen erhöhen das Risiko. Eine Blutuntersuchung vorab kann helfen, es einzuschätzen.',
      'Ich halte mich an die Hinweise der Praxis zur Fütterung vor einer Narkose. Sie hängen von der Tierart ab: Kaninchen, Meerschweinchen und andere kleine Heimtiere dürfen nur auf tierärztliche Anweisung fasten.',
      'Ich teile der Praxis alle bekannten Erkrankungen, Medikamente und früheren Unverträglichkeiten mit. Ich habe diese Aufklärung gelesen und kann jederzeit Fragen stellen.',
    ],
  },
  privacy: {
    title: 'Vereinbarung zum Datenschutz',
    paragraphs: [
      'Die Praxis speichert meinen Namen und meine Kontaktdaten, die Akte meines Tieres, meine Termine und meine Rechnungen, um mein Tier zu behandeln und die Behandlung abzurechnen.',
      'An Labore, weiterbehandelnde Praxen und Zahlungsdienste gibt sie Daten nur weiter, soweit Behandlung oder Zahlung es erfordern, an Behörden nur, wenn das Gesetz es verlangt.',
      'Ich bin einverstanden, Nachrichten zu Terminen, Dokumenten und Rechnungen in der App und per E-Mail zu erhalten. Diese Einwilligung kann ich jederzeit für die Zukunft widerrufen.',
      'Ich kann von der Praxis Auskunft, Berichtigung oder Löschung verlangen und mich bei einer Datenschutzbehörde beschweren. Rechnungen, unterschriebene Dokumente und Behandlungsunterlagen werden so lange aufbewahrt, wie das Gesetz es vorschreibt.',
    ],
  },
  history_form: {
    title: 'Anamnesebogen',
    paragraphs: [
      'Ihre Antworten helfen uns bei der Vorbereitung. Mit Ihrer Unterschrift bestätigen Sie, dass Sie nach bestem Wissen geantwortet haben.',
    ],
  },
  questions: {
    appetite: 'Wie ist der Appetit Ihres Tieres?',
    takes_medication: 'Bekommt Ihr Tier Medikamente?',
    medication: 'Wenn ja, welche und wie viel?',
    conditions: 'Bekannte Erkrankungen, Allergien oder Operationen',
    weight_kg: 'Gewicht in kg',
    last_wormed: 'Letzte Entwurmung',
  },
  appetites: ['Normal', 'Weniger als sonst', 'Mehr als sonst'],
};
