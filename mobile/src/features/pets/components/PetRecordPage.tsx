import type { Pet } from '@vetpractice/contract/pets';
import { type Href, router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NoDataView } from '@/components/common';
import { Page } from '@/components/layout';

import { usePet } from '../hooks/usePet';

interface PetRecordPageProps {
  title: string;
  editLink: (id: string) => Href;
  children: (pet: Pet) => ReactElement;
}

/** The frame of a pet's page. Its segments carry their own last-updated stamps. */
export function PetRecordPage({ title, editLink, children }: PetRecordPageProps): ReactElement {
  const { t } = useTranslation();
  const query = usePet();
  const pet = query.data;
  const edit = pet && { label: t('common.edit'), onPress: () => router.push(editLink(pet.id)) };
  return (
    <Page title={title} action={edit} scroll={false}>
      {pet ? children(pet) : <NoDataView query={query} />}
    </Page>
  );
}
