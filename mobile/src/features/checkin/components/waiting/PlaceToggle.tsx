import type { Appointment, WaitLocation } from '@vetpractice/contract/booking';
import { listVisits, updateWaiting } from '@vetpractice/contract/checkin';
import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Section } from '@/components/common';
import { ChoiceBoxes } from '@/components/form/ChoiceBoxes';
import { useWrite } from '@/hooks';
import { setRead } from '@/services/queries';

import { placeChoices } from '../../services/waitPlaces';

/** An owner waits in one place with all of their pets. */
export function PlaceToggle({ visits }: { visits: Appointment[] }): ReactElement {
  const { t } = useTranslation();
  const { run } = useWrite(updateWaiting);
  const [saving, setSaving] = useState<WaitLocation>();
  const saves = useRef(Promise.resolve());

  async function save(waitLocation: WaitLocation): Promise<void> {
    for (const { id } of visits) {
      if (!(await run({ params: { id }, body: { waitLocation } })).ok) break;
      setRead(listVisits, {}, (known = { items: [] }) => ({
        items: known.items.map((visit) => (visit.id === id ? { ...visit, waitLocation } : visit)),
      }));
    }
    setSaving((latest) => (latest === waitLocation ? undefined : latest));
  }

  return (
    <Section title={t('checkin.waiting.where')}>
      <ChoiceBoxes
        label={t('checkin.waiting.where')}
        options={placeChoices(t)}
        value={saving ?? visits.find((visit) => visit.waitLocation)?.waitLocation}
        onChange={(place) => {
          setSaving(place);
          // One after the other, so that the last tap is the one that holds.
          saves.current = saves.current.then(() => save(place));
        }}
      />
    </Section>
  );
}
