import { router, type Href } from 'expo-router';

import { useSession } from '@/services/session';

const isStaff = (): boolean => useSession.getState().mode === 'staff';

/** Owners and staff have a page of their own for each. */
export function appointmentLink(id: string): Href {
  return { pathname: isStaff() ? '/staff/appointment/[id]' : '/appointment/[id]', params: { id } };
}

export type BookingParams = { petId?: string; reason?: string; moveId?: string };

export function openBooking(params: BookingParams = {}): void {
  router.push({ pathname: isStaff() ? '/staff/book' : '/book', params });
}
