import type { Language } from '../api';
import type { CalendarDate } from '../time';
import { CERTIFICATE_WORDING, type Certificate } from '../vaccinations';

export interface Reader {
  language: Language;
  date: (date: CalendarDate) => string;
}

export interface Fact {
  label: string;
  value: string;
}

/** A missing fact is named as missing: a desk should see that there is no chip to compare. */
export function identityFacts(pet: Certificate['pet'], { language, date }: Reader): Fact[] {
  const { identity, species, sex } = CERTIFICATE_WORDING[language];
  const values = {
    name: pet.name,
    species: species[pet.species],
    breed: pet.breed,
    sex: pet.neutered ? `${sex[pet.sex]}, ${identity.neutered}` : sex[pet.sex],
    birthDate: pet.birthDate && date(pet.birthDate),
    microchip: pet.microchip,
    passportNumber: pet.passportNumber,
    ...(pet.deceasedOn && { deceasedOn: date(pet.deceasedOn) }),
  };
  return Object.entries(values).map(([fact, value]) => ({
    label: identity[fact as keyof typeof values],
    value: value ?? identity.notRecorded,
  }));
}
