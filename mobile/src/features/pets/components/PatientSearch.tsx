import { listClients } from '@vetpractice/contract/pets';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SearchBox } from '@/components/common';
import { Column, useIsWide } from '@/components/layout';
import { PagedList } from '@/components/layout/PagedList';
import { useDebounced, usePages, useStaffPractice } from '@/hooks';

import { ClientResult, type ClientResultActions } from './ClientResult';

const PAGE_ROWS = 30;

interface PatientSearchProps extends ClientResultActions {
  text: string;
  onText: (text: string) => void;
  /** Below the search box. */
  actions: ReactNode;
}

/** The one search over owner, pet, phone and microchip. It fills the height that it is given. */
export function PatientSearch({ text, onText, actions, ...row }: PatientSearchProps): ReactElement {
  const { t } = useTranslation();
  // On a phone the keyboard would cover the list.
  const atDesk = useIsWide();
  const q = useDebounced(text.trim()) || undefined;
  const query = usePages(
    listClients,
    { query: { practiceId: useStaffPractice().id, q, limit: PAGE_ROWS } },
    { keepPrevious: true, persist: !q },
  );
  return (
    <Column fill gap="xxs">
      <SearchBox
        label={t('pets.patients.search')}
        placeholder={t('pets.patients.hint')}
        value={text}
        onChange={onText}
        autoFocus={atDesk}
      />
      {actions}
      <PagedList
        // Starts each search at its first row.
        key={q}
        query={query}
        items={query.items}
        gap="sm"
        renderItem={(client) => <ClientResult client={client} {...row} />}
        empty={{
          icon: q ? 'search-outline' : 'people-outline',
          title: t(q ? 'pets.patients.noMatchTitle' : 'pets.patients.emptyTitle'),
          message: t(q ? 'pets.patients.noMatchMessage' : 'pets.patients.emptyMessage'),
        }}
      />
    </Column>
  );
}
