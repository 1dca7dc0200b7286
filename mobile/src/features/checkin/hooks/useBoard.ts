import type { InfiniteData } from '@tanstack/react-query';
import { MAX_PAGE_ROWS, type Page } from '@vetpractice/contract/api';
import { type Appointment, appointmentSchema, getAppointment } from '@vetpractice/contract/booking';
import { CALL_POLL_MS, isOnBoard, listBoard } from '@vetpractice/contract/checkin';
import type { Practice } from '@vetpractice/contract/practice';
import type { CalendarDate } from '@vetpractice/contract/time';
import { useRef } from 'react';

import { type Pages, useGatewaySilent, useLiveEvent, usePages, useStableCallback } from '@/hooks';
import { callApi } from '@/services/api';
import { pagesQuery, queryClient, refreshSubjects } from '@/services/queries';
import { now } from '@/utils/clock';

type BoardPages = InfiniteData<Page<Appointment>>;

/** Every other row keeps its identity and its index, so none of them is drawn again. */
function withRow(board: BoardPages, visit: Appointment, belongs: boolean): BoardPages {
  const known = board.pages.some(({ items }) => items.some(({ id }) => id === visit.id));
  const replacement = belongs ? [visit] : [];
  const pages = board.pages.map((page, index) => ({
    ...page,
    items: [
      ...page.items.flatMap((row) => (row.id === visit.id ? replacement : [row])),
      ...(!known && index === board.pages.length - 1 ? replacement : []),
    ],
  }));
  return { ...board, pages };
}

export interface Board {
  query: Pages<Appointment>;
  /** Fetches one row anew. */
  reloadRow: (id: string) => void;
}

/** A whole day, kept live one row at a time. */
export function useBoard(practice: Practice, date: CalendarDate): Board {
  const request = { query: { practiceId: practice.id, date, limit: MAX_PAGE_ROWS } };
  const query = usePages(listBoard, request, {
    whole: true,
    appliesItself: ['appointment'],
    refetchInterval: useGatewaySilent() && CALL_POLL_MS,
  });

  const latestAsk = useRef(new Map<string, symbol>());

  async function fetchRow(id: string): Promise<void> {
    const ask = Symbol(id);
    latestAsk.current.set(id, ask);
    const visit = appointmentSchema.parse(await callApi(getAppointment, { params: { id } }));
    if (latestAsk.current.get(id) !== ask || visit.practiceId !== practice.id) return;
    const { queryKey } = pagesQuery(listBoard, request);
    const belongs = isOnBoard(visit, date, practice.offsets, now());
    queryClient.setQueryData<BoardPages>(queryKey, (old) => old && withRow(old, visit, belongs));
    // A whole board that is on its way may be older than this row.
    if (queryClient.isFetching({ queryKey }) > 0) refreshSubjects(['appointment']);
  }

  const reloadRow = useStableCallback((id: string) => {
    fetchRow(id).catch(() => refreshSubjects(['appointment']));
  });
  useLiveEvent('changed', ({ subject, id }) => {
    if (subject !== 'appointment') return;
    if (id) reloadRow(id);
    else refreshSubjects(['appointment']);
  });

  return { query, reloadRow };
}
