import { getHome } from '@vetpractice/contract/home';
import { dateAt } from '@vetpractice/contract/time';
import { certificateOn, getCertificate } from '@vetpractice/contract/vaccinations';
import type { Certificate } from '@vetpractice/contract/vaccinations';

import type { ReadState } from '@/components/common';
import { useMode, useNow, useRead } from '@/hooks';
import { useSession } from '@/services/session';

/** Statuses are worked out on the device, so a stored certificate expires without a connection. */
function useAsOfToday(): (certificate: Certificate) => Certificate {
  const now = useNow();
  const links = useSession(({ user }) => user?.links);
  return (certificate) => {
    const link = links?.find(({ practiceId }) => practiceId === certificate.practice.id);
    return certificateOn(certificate, dateAt(now, link?.practice.offsets ?? []));
  };
}

export function useOwnCertificates(): Certificate[] {
  const { data } = useRead(getHome);
  return (data?.certificates ?? []).map(useAsOfToday());
}

/** An owner's come with Home, which is kept fresh in the background whichever page is open. */
export function useCertificate(petId: string): ReadState<Certificate> {
  const isOwner = useMode() === 'owner';
  const home = useRead(getHome, {}, { enabled: isOwner });
  const own = isOwner ? home.data?.certificates.find(({ pet }) => pet.id === petId) : undefined;
  const enabled = !isOwner || (!own && !home.isPending);
  const single = useRead(getCertificate, { params: { id: petId } }, { enabled });
  const asOfToday = useAsOfToday();
  const { error, dataUpdatedAt, refetch } = own ? home : single;
  const stored = own ?? single.data;
  return { data: stored && asOfToday(stored), error, dataUpdatedAt, refetch };
}
