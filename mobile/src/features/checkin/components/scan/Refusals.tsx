import { checkinWindow, type ScanOutcome } from '@vetpractice/contract/checkin';
import type { Practice } from '@vetpractice/contract/practice';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  type IconName,
  ListCard,
  MessageView,
  type Status,
  Text,
} from '@/components/common';
import { useFormat, usePractice } from '@/hooks';

import { standing } from '../../services/visitWords';
import { PhoneButton } from '@/features/booking/components/PhoneButton';
import { VisitPicture } from '@/features/booking/components/VisitPicture';

type Refusal = ScanOutcome['refused'][number];

const ICONS: Record<Refusal['code'], IconName> = {
  not_confirmed: 'help-circle',
  too_early: 'time',
  too_late: 'alert-circle',
  documents_pending: 'document-text',
};

function RefusalCard({
  appointment,
  code,
  practice,
}: Refusal & { practice: Practice }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { opensAt, closesAt } = checkinWindow(appointment.start);
  const status: Status = {
    label: t(`checkin.refused.${code}.label`),
    tone: code === 'too_late' ? 'bad' : 'attention',
    icon: ICONS[code],
  };
  return (
    <ListCard
      overline={format.dateTime(appointment.start, practice)}
      status={status}
      leading={<VisitPicture visit={appointment} />}
      title={appointment.petName}
      summary={appointment.reason}
    >
      <Text>
        {t(`checkin.refused.${code}.text`, {
          opens: format.dateTime(opensAt, practice),
          closed: format.time(closesAt, practice.offsets),
          documents: appointment.pendingDocuments.map(({ title }) => title).join(', '),
        })}
      </Text>
      {code === 'documents_pending' && (
        <Button
          icon="create-outline"
          label={t('checkin.refused.completeDocuments')}
          onPress={() => router.push(`/sign/${appointment.id}?then=checkin`)}
        />
      )}
      {(code === 'too_late' || code === 'not_confirmed') && <PhoneButton phone={practice.phone} />}
    </ListCard>
  );
}

/** What a right code did, where it did not simply check everyone in. */
export function Refusals({ practiceId, checkedIn, refused }: ScanOutcome): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const practice = usePractice(practiceId);
  if (!practice) return null;
  if (refused.length === 0) {
    return (
      <>
        <MessageView
          icon="calendar-outline"
          title={t('checkin.refused.noneTitle')}
          message={t('checkin.refused.noneText')}
          action={{ label: t('checkin.refused.book'), onPress: () => router.replace('/book') }}
        />
        <PhoneButton phone={practice.phone} />
      </>
    );
  }
  return (
    <>
      <Text variant="heading" heading={2} centered aria-live="assertive">
        {t(checkedIn.length > 0 ? 'checkin.refused.someTitle' : 'checkin.refused.title')}
      </Text>
      {checkedIn.map((visit) => (
        <ListCard
          key={visit.id}
          overline={format.dateTime(visit.start, practice)}
          status={{ label: t('checkin.waiting.checkedIn'), tone: 'good' }}
          leading={<VisitPicture visit={visit} />}
          title={visit.petName}
          summary={standing(visit)}
        />
      ))}
      {refused.map((refusal) => (
        <RefusalCard key={refusal.appointment.id} {...refusal} practice={practice} />
      ))}
    </>
  );
}
