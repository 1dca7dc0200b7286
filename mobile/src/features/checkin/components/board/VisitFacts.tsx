import type { Appointment } from '@vetpractice/contract/booking';
import type { Lane } from '@vetpractice/contract/checkin';
import { type Instant, MINUTE_MS, msBetween } from '@vetpractice/contract/time';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusPill } from '@/components/common';
import { Inline } from '@/components/layout';
import { appointmentStatus } from '@/features/booking/services/appointmentStatus';
import { useNow } from '@/hooks';

import { roomName } from '../../services/visitWords';
import { PLACE_ICONS } from '../../services/waitPlaces';
import { CallReceipt } from './CallReceipt';

const LONG_WAIT_MINUTES = 30;

function Minutes({ since, kind }: { since: Instant; kind: 'waited' | 'late' }): ReactElement {
  const { t } = useTranslation();
  const minutes = Math.max(Math.floor(msBetween(since, useNow()) / MINUTE_MS), 0);
  const tone = kind === 'late' || minutes >= LONG_WAIT_MINUTES ? 'attention' : 'neutral';
  return <StatusPill label={t(`checkin.board.${kind}`, { minutes })} tone={tone} icon="time" />;
}

export function VisitFacts({ visit, lane }: { visit: Appointment; lane: Lane }): ReactElement {
  const { t } = useTranslation();
  const { state, waitLocation: place, pendingDocuments } = visit;
  const here = lane === 'waiting' || lane === 'called';
  const pills = (
    <>
      {visit.emergency && (
        <StatusPill label={t('checkin.board.emergency')} tone="bad" icon="medkit" />
      )}
      {lane === 'called' && <StatusPill label={roomName(visit.room)} tone="warm" icon="enter" />}
      {!here && <StatusPill {...appointmentStatus(state)} />}
      {here && place && (
        <StatusPill label={t(`checkin.places.${place}`)} tone="info" icon={PLACE_ICONS[place]} />
      )}
      {lane === 'waiting' && <Minutes kind="waited" since={visit.checkedInAt ?? visit.start} />}
      {lane === 'late' && <Minutes kind="late" since={visit.start} />}
      {lane !== 'done' && pendingDocuments.length > 0 && (
        <StatusPill
          label={t('booking.toSign', { count: pendingDocuments.length })}
          tone="attention"
          icon="document-text"
        />
      )}
      {lane === 'waiting' && !visit.ownerHasApp && (
        <StatusPill label={t('checkin.board.noApp')} tone="neutral" icon="megaphone" />
      )}
    </>
  );
  if (lane === 'called') return <CallReceipt visit={visit}>{pills}</CallReceipt>;
  return <Inline gap="xs">{pills}</Inline>;
}
