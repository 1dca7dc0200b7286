import { QueryObserver } from '@tanstack/react-query';
import { type Appointment, getAppointment } from '@vetpractice/contract/booking';
import { CALL_POLL_MS, isInProgress, listVisits, sendReceipt } from '@vetpractice/contract/checkin';
import { create } from 'zustand';

import { callApi } from '@/services/api';
import { pushGateway, useLiveStatus } from '@/services/live';
import { notifier } from '@/services/notifications';
import { queryClient, readQuery, refreshSubjects } from '@/services/queries';
import { onSignOut } from '@/services/session';
import { now } from '@/utils/clock';

import { alertCall, alertTakenBack, withdrawAlert } from './callAlerts';
import { prepareCallSound } from './callSound';

interface Watched {
  /** The owner's visits that are waiting or called. */
  visits: Appointment[];
  /** Those whose call stands unanswered. */
  calls: Appointment[];
  /** Those whose call was undone, until the owner has taken note. */
  takenBack: Appointment[];
  /** The calls answered on this device. */
  answered: string[];
}

const NOTHING: Watched = { visits: [], calls: [], takenBack: [], answered: [] };

export const useWatched = create(() => NOTHING);

export const callKey = ({ id, callCount }: Appointment): string => `${id}/${callCount}`;

function absentFrom(others: Appointment[]): (visit: Appointment) => boolean {
  return (visit) => !others.some((other) => callKey(other) === callKey(visit));
}

/** Takes in the visits as they now are, and alerts the owner to what is new. */
function takeIn(visits: Appointment[]): void {
  const before = useWatched.getState();
  const calls = visits.filter(
    (visit) =>
      visit.state === 'called' &&
      !visit.callAnsweredAt &&
      !before.answered.includes(callKey(visit)),
  );
  const wasCalled = [
    ...before.visits.filter(({ state }) => state === 'called'),
    ...before.takenBack,
  ];
  const takenBack = visits.filter(
    (visit) => visit.state === 'checked_in' && wasCalled.some(({ id }) => id === visit.id),
  );
  useWatched.setState({ visits, calls, takenBack });

  const alerted = new Set([...calls, ...takenBack].map(({ id }) => id));
  [...before.calls, ...before.takenBack]
    .filter(({ id }) => !alerted.has(id))
    .forEach(withdrawAlert);
  if (visits.length > 0) prepareCallSound();
  calls.filter(absentFrom(before.calls)).forEach(alertCall);
  takenBack.filter(absentFrom(before.takenBack)).forEach(alertTakenBack);
}

/** A receipt that could not be sent is sent again by whoever still finds it missing. */
export async function report(visit: Appointment, receipt: 'seen' | 'on_my_way'): Promise<void> {
  const request = { params: { id: visit.id }, body: { receipt, callCount: visit.callCount } };
  await Promise.allSettled([callApi(sendReceipt, request)]);
}

function sendAnswers(): void {
  const { visits, answered } = useWatched.getState();
  visits
    .filter((visit) => visit.state === 'called' && !visit.callAnsweredAt)
    .filter((visit) => answered.includes(callKey(visit)))
    .forEach((visit) => void report(visit, 'on_my_way'));
}

/** "On my way", or "OK" to a call that was undone. It needs no connection. */
export function acknowledge(): void {
  const { visits, calls, takenBack, answered } = useWatched.getState();
  takenBack.forEach(withdrawAlert);
  useWatched.setState({ takenBack: [], answered: [...answered, ...calls.map(callKey)] });
  takeIn(visits);
  sendAnswers();
}

async function pollUnlessPushed(): Promise<void> {
  const { visits } = useWatched.getState();
  if (visits.length === 0) return;
  if (!useLiveStatus.getState().silent && (await notifier.permission()) === 'granted') return;
  const standing = (visit: Appointment): string =>
    [visit.state, visit.callCount, visit.queuePos, visit.callAnsweredAt].join();
  await Promise.allSettled(
    visits.map(async (visit) => {
      const current = await callApi(getAppointment, { params: { id: visit.id } });
      if (standing(current) !== standing(visit)) refreshSubjects(['appointment']);
    }),
  );
}

function startWatching(): () => void {
  const startedAt = Date.now();
  const read = new QueryObserver(queryClient, { ...readQuery(listVisits, {}), staleTime: 0 });
  /** A push shows the call at once; the read catches up a moment later. */
  const pushed = new Map<string, Pick<Appointment, 'room' | 'callCount'>>();

  function withPushedCall(visit: Appointment): Appointment {
    const call = pushed.get(visit.id);
    if (!call || call.callCount <= visit.callCount) return visit;
    return { ...visit, ...call, state: 'called', callSeenAt: null, callAnsweredAt: null };
  }

  function update(): void {
    const { data, dataUpdatedAt } = read.getCurrentResult();
    // The copy stored on the device may hold a call that ended hours ago.
    const trusted = (data?.items ?? []).filter(
      ({ id }) => dataUpdatedAt >= startedAt || pushed.has(id),
    );
    takeIn(trusted.filter((visit) => isInProgress(visit, now())).map(withPushedCall));
  }

  const stopReading = read.subscribe(({ isSuccess, isFetching }) => {
    update();
    if (isSuccess && !isFetching) sendAnswers();
  });
  const stopListening = pushGateway.onMessage((event) => {
    if (event.type !== 'called') return;
    const { appointmentId, room, callCount } = event;
    if (callCount > (pushed.get(appointmentId)?.callCount ?? 0)) {
      pushed.set(appointmentId, { room, callCount });
    }
    update();
  });
  const timer = setInterval(() => {
    if (read.getCurrentResult().isError) void read.refetch();
    update();
    void pollUnlessPushed();
  }, CALL_POLL_MS);

  return () => {
    stopReading();
    stopListening();
    clearInterval(timer);
    useWatched.setState(NOTHING);
  };
}

let holders = 0;
let stopWatching: (() => void) | undefined;

function endWatch(): void {
  stopWatching?.();
  stopWatching = undefined;
}

onSignOut(endWatch);

/**
 * Keeps `useWatched` current and rings for calls, until every caller has let go. It stands outside
 * React because Android's foreground service outlives the screens.
 */
export function watchVisits(): () => void {
  holders++;
  stopWatching ??= startWatching();
  return () => (--holders === 0 ? endWatch() : undefined);
}
