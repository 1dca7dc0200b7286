import {
  checkInAll,
  listVisits,
  looksLikePayload,
  type ScanOutcome,
} from '@vetpractice/contract/checkin';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { router, useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useRef, useState } from 'react';

import { useOnline, useWrite, type WriteResult } from '@/hooks';
import { type RequestFailure, errorCodeText, errorText, hasCode } from '@/services/api';
import { setRead } from '@/services/queries';

export interface Checkin {
  /** For every frame in which the camera reads a QR. */
  scan: (text: string) => void;
  enter: (code: string) => Promise<WriteResult<ScanOutcome>>;
  busy: boolean;
  /** Why the last code was not taken. */
  failure: { text: string; wrongCode: boolean } | undefined;
  /** Set where something could not be checked in. */
  outcome: ScanOutcome | undefined;
  restart: () => void;
}

/** So that Waiting opens with the pets on it. */
function rememberVisits({ checkedIn }: ScanOutcome): void {
  setRead(listVisits, {}, (known = { items: [] }) => {
    const added = checkedIn.filter(({ id }) => !known.items.some((visit) => visit.id === id));
    return { items: [...known.items, ...added] };
  });
}

export function useCheckin(): Checkin {
  const { run, busy } = useWrite(checkInAll, { quiet: true });
  const online = useOnline();
  const [failure, setFailure] = useState<Checkin['failure']>();
  const [outcome, setOutcome] = useState<ScanOutcome>();
  const seen = useRef(new Set<string>());
  const sending = useRef(false);

  const restart = useCallback(() => {
    seen.current.clear();
    setFailure(undefined);
    setOutcome(undefined);
  }, []);
  // Back from the documents, or back online, the same code is worth sending again.
  useFocusEffect(restart);
  useEffect(() => (online ? seen.current.clear() : undefined), [online]);

  function explain(error: RequestFailure | null): Checkin['failure'] {
    if (!error || hasCode(error, 'offline')) return undefined;
    return { text: errorText(error), wrongCode: error.status === 409 };
  }

  async function send(body: { payload: string } | { code: string }): ReturnType<Checkin['enter']> {
    setFailure(undefined);
    sending.current = true;
    const result = await run({ body });
    sending.current = false;
    if (!result.ok) {
      setFailure(explain(result.error));
      return result;
    }
    const { checkedIn, refused } = result.reply;
    if (checkedIn.length > 0) {
      rememberVisits(result.reply);
      void Promise.allSettled([notificationAsync(NotificationFeedbackType.Success)]);
    }
    if (checkedIn.length > 0 && refused.length === 0) router.replace('/waiting');
    else setOutcome(result.reply);
    return result;
  }

  function scan(text: string): void {
    if (sending.current || seen.current.has(text)) return;
    seen.current.add(text);
    if (looksLikePayload(text)) void send({ payload: text });
    else setFailure({ text: errorCodeText('invalid_code'), wrongCode: true });
  }

  return { scan, enter: (code) => send({ code }), busy, failure, outcome, restart };
}
