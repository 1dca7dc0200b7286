import type { Language } from '../api';

const en = {
  title: 'Vaccination certificate',
  issuedBy: 'Issued by',
  asOf: 'Status on {{date}}',
  recordsOf: "From the practice's records as they stood on {{date}}.",
  animal: 'Animal',
  identity: {
    name: 'Name',
    species: 'Species',
    breed: 'Breed',
    sex: 'Sex',
    birthDate: 'Date of birth',
    microchip: 'Microchip',
    passportNumber: 'Passport number',
    deceasedOn: 'Date of death',
    notRecorded: 'Not recorded',
    neutered: 'neutered',
  },
  species: {
    dog: 'Dog',
    cat: 'Cat',
    horse: 'Horse',
    small_animal: 'Small animal',
    bird: 'Bird',
    reptile: 'Reptile',
    other: 'Other',
  },
  sex: { m: 'Male', f: 'Female', unknown: 'Unknown' },
  status: { valid: 'Valid', due_soon: 'Due soon', expired: 'Expired' },
  standing: {
    valid: 'All recorded vaccinations are valid',
    due_soon: 'Still valid, but a booster is due within 30 days',
    expired: 'At least one vaccination has expired',
    none: 'No vaccinations recorded',
    deceased: 'This animal has died',
  },
  current: 'Vaccinations',
  history: 'Earlier doses',
  dose: {
    vaccine: 'Against',
    product: 'Product',
    batch: 'Batch',
    givenAt: 'Given on',
    validUntil: 'Valid until',
    vetName: 'Vet',
    status: 'Status',
  },
  travelFrom: 'For travel, this dose counts only from {{date}}',
  notPassport:
    'This certificate lists what the practice has recorded. It does not replace a pet passport or an equine passport.',
  verify: {
    title: 'Check this certificate',
    how: "Scan the code to see today's status in the practice's own records. No app or account is needed.",
    code: 'QR code that opens the verification page',
    live: "You are reading the practice's own records, as they stand today. Compare the microchip number with the animal.",
    unknownTitle: 'No certificate at this address',
    unknown:
      'The address is mistyped, or the owner has replaced it. Ask them to show the current code in their app.',
  },
};

const de: typeof en = {
  title: 'Impfbescheinigung',
  issuedBy: 'Ausgestellt von',
  asOf: 'Stand: {{date}}',
  recordsOf: 'Nach den Unterlagen der Praxis vom {{date}}.',
  animal: 'Tier',
  identity: {
    name: 'Name',
    species: 'Tierart',
    breed: 'Rasse',
    sex: 'Geschlecht',
    birthDate: 'Geburtsdatum',
    microchip: 'Mikrochip',
    passportNumber: 'Passnummer',
    deceasedOn: 'Verstorben am',
    notRecorded: 'Nicht erfasst',
    neutered: 'kastriert',
  },
  species: {
    dog: 'Hund',
    cat: 'Katze',
    horse: 'Pferd',
    small_animal: 'Kleintier',
    bird: 'Vogel',
    reptile: 'Reptil',
    other: 'Andere',
  },
  sex: { m: 'Männlich', f: 'Weiblich', unknown: 'Unbekannt' },
  status: { valid: 'Gültig', due_soon: 'Bald fällig', expired: 'Abgelaufen' },
  standing: {
    valid: 'Alle eingetragenen Impfungen sind gültig',
    due_soon: 'Noch gültig, eine Auffrischung steht binnen 30 Tagen an',
    expired: 'Mindestens eine Impfung ist abgelaufen',
    none: 'Keine Impfungen eingetragen',
    deceased: 'Dieses Tier ist verstorben',
  },
  current: 'Impfungen',
  history: 'Frühere Impfungen',
  dose: {
    vaccine: 'Gegen',
    product: 'Impfstoff',
    batch: 'Charge',
    givenAt: 'Geimpft am',
    validUntil: 'Gültig bis',
    vetName: 'Tierarzt/-ärztin',
    status: 'Status',
  },
  travelFrom: 'Für Reisen zählt diese Impfung erst ab dem {{date}}',
  notPassport:
    'Diese Bescheinigung gibt die Einträge der Praxis wieder. Sie ersetzt weder den Heimtierausweis noch den Equidenpass.',
  verify: {
    title: 'Bescheinigung prüfen',
    how: 'Scannen Sie den Code, um den heutigen Stand direkt bei der Praxis abzurufen. Sie brauchen weder App noch Konto.',
    code: 'QR-Code, der die Prüfseite öffnet',
    live: 'Sie sehen den heutigen Stand direkt aus den Unterlagen der Praxis. Vergleichen Sie die Chipnummer mit dem Tier.',
    unknownTitle: 'Unter dieser Adresse gibt es keine Bescheinigung',
    unknown:
      'Die Adresse ist falsch geschrieben oder wurde ersetzt. Lassen Sie sich den aktuellen Code in der App zeigen.',
  },
};

export type CertificateWording = typeof en;

/** Here and not among the app's texts, so that screen, PDF and public page say the same. */
export const CERTIFICATE_WORDING: Record<Language, CertificateWording> = { en, de };
