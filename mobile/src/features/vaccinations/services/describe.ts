import { vaccineName } from '@vetpractice/contract/vaccinations';
import type { Standing, Vaccination, VaccinationStatus } from '@vetpractice/contract/vaccinations';

import type { Status } from '@/components/common';
import type { Tone } from '@/constants';
import { i18n } from '@/locales';
import type { Format } from '@/utils/format';

export const STANDING_TONES: Record<Standing, Tone> = {
  valid: 'good',
  due_soon: 'attention',
  expired: 'bad',
  none: 'neutral',
  deceased: 'neutral',
};

export function statusLook(status: VaccinationStatus): Status {
  const label = i18n.t(`vaccinations.certificate.status.${status}`);
  return { label, tone: STANDING_TONES[status] };
}

export function vaccineNames(doses: Vaccination[], { language }: Format): string {
  return doses.map(({ vaccine }) => vaccineName(vaccine, language)).join(', ');
}

/** One line for each last valid day: "Distemper, Parvovirus: valid until 5 Feb 2027". */
export function validityLines(
  doses: (Vaccination & { status?: VaccinationStatus })[],
  format: Format,
): string {
  const lines = [...new Set(doses.map((dose) => dose.validUntil))].map((day) => {
    const ending = doses.filter((dose) => dose.validUntil === day);
    const values = { vaccines: vaccineNames(ending, format), date: format.date(day) };
    return i18n.t(
      ending[0]?.status === 'expired' ? 'vaccinations.ended' : 'vaccinations.until',
      values,
    );
  });
  return lines.join('\n');
}
