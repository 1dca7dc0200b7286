import type { Query } from '@tanstack/react-query';
import type { Subject } from '@vetpractice/contract/api';

import { queryClient } from './queryClient';

const cache = queryClient.getQueryCache();

/** Reads whose reply, still on its way, may be older than a change. */
const overtaken = new WeakSet<Query>();

// A burst of changes costs a read one more request, and needs no timer, which Android stops in
// the background.
function refresh(query: Query): void {
  if (query.state.fetchStatus === 'fetching') overtaken.add(query);
  else void queryClient.invalidateQueries({ predicate: (other) => other === query });
}

cache.subscribe(({ type, query }) => {
  if (type === 'updated' && query.state.fetchStatus === 'idle' && overtaken.delete(query)) {
    void Promise.resolve(query).then(refresh);
  }
});

/** Refetches the reads on screen that show one of `subjects`, and the others when next shown. */
export function refreshSubjects(subjects: readonly Subject[]): void {
  for (const query of cache.getAll()) {
    if (query.meta?.subjects.some((subject) => subjects.includes(subject))) refresh(query);
  }
}

export function refreshAfterLiveChange(subject: Subject): void {
  for (const query of cache.getAll()) {
    if (!query.meta?.subjects.includes(subject)) continue;
    if (!(query.isActive() && query.meta.appliesItself.includes(subject))) refresh(query);
  }
}

export function refreshEverything(): void {
  cache.getAll().forEach(refresh);
}
