import { onlineManager } from '@tanstack/react-query';
import type { Endpoint, EndpointReply } from '@vetpractice/contract/api';
import { useCallback, useRef, useState } from 'react';

import { showToast } from '@/components/modal/showToast';
import { RequestFailure, callEndpoint, errorCodeText, errorText, hasCode } from '@/services/api';
import type { CallOptions, RequestArguments } from '@/services/api';
import { refreshSubjects } from '@/services/queries';

/** For an action that needs the server: offline it shows the toast and gives false. */
export function requireOnline(): boolean {
  const online = onlineManager.isOnline();
  if (!online) showToast(errorCodeText('offline'), 'bad');
  return online;
}

export interface WriteOptions {
  /** The screen shows `error` itself, so no toast. Being offline always gets its toast. */
  quiet?: boolean;
  /** False where the screen puts the reply into its reads itself. */
  refresh?: boolean;
}

/** `error` is null when nothing was sent: offline, or a second tap. */
export type WriteResult<Reply> =
  { ok: true; reply: Reply } | { ok: false; error: RequestFailure | null };

export interface Write<E extends Endpoint> {
  run: (...args: RequestArguments<E, CallOptions>) => Promise<WriteResult<EndpointReply<E>>>;
  busy: boolean;
  /** Of the last run. */
  error: RequestFailure | null;
  reset: () => void;
}

/** Sends one write at a time, tells the user of a failure, and refreshes what it changed. */
export function useWrite<E extends Endpoint>(
  endpoint: E,
  { quiet = false, refresh = true }: WriteOptions = {},
): Write<E> {
  const sending = useRef(false);
  const [busy, setBusy] = useState(false);
  const [error, setError] = useState<RequestFailure | null>(null);

  const run = useCallback<Write<E>['run']>(
    async (...[request, options]) => {
      if (sending.current || !requireOnline()) return { ok: false, error: null };
      sending.current = true;
      setBusy(true);
      setError(null);
      try {
        const reply = await callEndpoint(endpoint, request, options);
        if (refresh) refreshSubjects(endpoint.subjects ?? []);
        return { ok: true, reply };
      } catch (failure) {
        if (!(failure instanceof RequestFailure)) throw failure;
        // A conflict means that the screen was behind the server.
        if (failure.status === 409) refreshSubjects(endpoint.subjects ?? []);
        if (!quiet || hasCode(failure, 'offline')) showToast(errorText(failure), 'bad');
        setError(failure);
        return { ok: false, error: failure };
      } finally {
        sending.current = false;
        setBusy(false);
      }
    },
    [endpoint, quiet, refresh],
  );
  const reset = useCallback(() => setError(null), []);

  return { run, busy, error, reset };
}
