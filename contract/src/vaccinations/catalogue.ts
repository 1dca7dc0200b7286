import type { Language } from '../api';
import type { Species } from '../pets';

export const DISEASES = {
  rabies: { en: 'Rabies', de: 'Tollwut' },
  distemper: { en: 'Distemper', de: 'Staupe' },
  hepatitis: { en: 'Hepatitis', de: 'Hepatitis' },
  parvovirus: { en: 'Parvovirus', de: 'Parvovirose' },
  parainfluenza: { en: 'Parainfluenza', de: 'Parainfluenza' },
  leptospirosis: { en: 'Leptospirosis', de: 'Leptospirose' },
  kennelCough: { en: 'Kennel cough', de: 'Zwingerhusten' },
  lyme: { en: 'Lyme disease', de: 'Borreliose' },
  catFlu: { en: 'Cat flu', de: 'Katzenschnupfen' },
  panleukopenia: { en: 'Panleukopenia', de: 'Katzenseuche' },
  leukaemia: { en: 'Feline leukaemia', de: 'Leukose' },
  tetanus: { en: 'Tetanus', de: 'Tetanus' },
  influenza: { en: 'Influenza', de: 'Influenza' },
  herpes: { en: 'Herpesvirus', de: 'Herpesvirus' },
  westNile: { en: 'West Nile virus', de: 'West-Nil-Virus' },
  strangles: { en: 'Strangles', de: 'Druse' },
} as const satisfies Record<string, Record<Language, string>>;
export type Disease = keyof typeof DISEASES;

export interface SpeciesCatalogue {
  /** The usual months from one booster to the next. */
  boosterMonths: Partial<Record<Disease, number>>;
  combinations: { name: Record<Language, string>; diseases: Disease[] }[];
}

const DHP: Disease[] = ['distemper', 'hepatitis', 'parvovirus'];
const RCP: Disease[] = ['catFlu', 'panleukopenia'];

export const CATALOGUE: Partial<Record<Species, SpeciesCatalogue>> = {
  dog: {
    boosterMonths: {
      rabies: 36,
      distemper: 36,
      hepatitis: 36,
      parvovirus: 36,
      parainfluenza: 12,
      leptospirosis: 12,
      kennelCough: 12,
      lyme: 12,
    },
    combinations: [
      { name: { en: 'DHP', de: 'SHP' }, diseases: DHP },
      { name: { en: 'DHPPi', de: 'SHPPi' }, diseases: [...DHP, 'parainfluenza'] },
      {
        name: { en: 'DHPPi + L', de: 'SHPPi + L' },
        diseases: [...DHP, 'parainfluenza', 'leptospirosis'],
      },
      {
        name: { en: 'DHPPi + LR', de: 'SHPPi + LT' },
        diseases: [...DHP, 'parainfluenza', 'leptospirosis', 'rabies'],
      },
    ],
  },
  cat: {
    boosterMonths: { rabies: 36, catFlu: 12, panleukopenia: 36, leukaemia: 12 },
    combinations: [
      { name: { en: 'RCP', de: 'RCP' }, diseases: RCP },
      { name: { en: 'RCP + FeLV', de: 'RCP + FeLV' }, diseases: [...RCP, 'leukaemia'] },
    ],
  },
  horse: {
    boosterMonths: { tetanus: 24, influenza: 6, herpes: 6, westNile: 12, rabies: 24, strangles: 6 },
    combinations: [
      {
        name: { en: 'Influenza + tetanus', de: 'Influenza + Tetanus' },
        diseases: ['influenza', 'tetanus'],
      },
    ],
  },
};

function plainName(vaccine: string): string {
  return vaccine.trim().replace(/\s+/g, ' ').toLowerCase();
}

const DISEASE_BY_NAME = new Map(
  Object.entries(DISEASES).flatMap(([disease, names]) =>
    Object.values(names).map((name) => [plainName(name), disease as Disease] as const),
  ),
);

export function diseaseOf(vaccine: string): Disease | undefined {
  return DISEASE_BY_NAME.get(plainName(vaccine));
}

/** The same for every spelling of one vaccine: "Rabies", " rabies " and "Tollwut". */
export function vaccineKey(vaccine: string): string {
  return plainName(vaccineName(vaccine, 'en'));
}

/** A catalogue name in the reader's language; free text as the vet wrote it. */
export function vaccineName(vaccine: string, language: Language): string {
  const disease = diseaseOf(vaccine);
  return disease ? DISEASES[disease][language] : vaccine;
}

/** The same for every order and spelling of a combination's diseases. */
export function vaccineSetKey(vaccines: string[]): string {
  return vaccines.map(vaccineKey).sort().join('\n');
}
