import { dateAt } from '@vetpractice/contract/time';
import { CATALOGUE, getRecentEntries, injectionOf } from '@vetpractice/contract/vaccinations';
import type { Certificate, RecentEntries } from '@vetpractice/contract/vaccinations';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MessageView, NoDataView, WaitView } from '@/components/common';
import { FormPage } from '@/components/layout';
import { useRead, useStaffLink, useUser } from '@/hooks';
import { now } from '@/utils/clock';

import { InjectionForm } from '../components/InjectionForm';
import { useCertificate } from '../hooks/useCertificates';
import { BLANK_DISEASE, draftOf, type InjectionDraft } from '../services/injectionDraft';

const NOTHING_RECENT: RecentEntries = { vetName: null, vials: [] };

interface LoadedProps {
  title: string;
  certificate: Certificate;
  recent: RecentEntries;
  replaces?: string;
}

function Loaded(props: LoadedProps): ReactElement {
  const { title, certificate, recent, replaces } = props;
  const { t } = useTranslation();
  const { name } = useUser();
  const { role, practice } = useStaffLink();
  // Fixed when the form opens: a live change must not reset what is being typed.
  const [initial] = useState((): InjectionDraft | undefined => {
    if (replaces) {
      const injection = injectionOf(certificate, replaces);
      return injection[0] && draftOf(injection[0], injection);
    }
    return {
      diseases: CATALOGUE[certificate.pet.species] ? [] : [BLANK_DISEASE],
      givenAt: dateAt(now(), practice.offsets),
      product: '',
      batch: '',
      vetName: recent.vetName ?? (role === 'vet' ? name : ''),
      reason: '',
    };
  });
  if (initial) return <InjectionForm {...props} initial={initial} />;
  return (
    <FormPage title={title}>
      <MessageView icon="remove-circle-outline" title={t('vaccinations.mistake.gone')} />
    </FormPage>
  );
}

export function VaccinateScreen(): ReactElement {
  const { t } = useTranslation();
  const { petId, replaces } = useLocalSearchParams<{ petId: string; replaces?: string }>();
  const certificate = useCertificate(petId);
  const request = { params: { id: petId } };
  const recent = useRead(getRecentEntries, request, { persist: false, staleTime: 0 });
  const title = t(replaces ? 'vaccinations.form.correctTitle' : 'vaccinations.add');
  if (!certificate.data || !recent.isFetchedAfterMount) {
    return (
      <FormPage title={title}>
        {certificate.data ? <WaitView /> : <NoDataView query={certificate} />}
      </FormPage>
    );
  }
  return (
    <Loaded
      title={title}
      certificate={certificate.data}
      recent={recent.data ?? NOTHING_RECENT}
      replaces={replaces}
    />
  );
}
