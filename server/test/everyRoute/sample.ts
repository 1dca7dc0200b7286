import type { Endpoint, EndpointRequest } from '@vetpractice/contract/api';

import { pathOf, type Answer } from '../httpClient';
import type { Actor, Scene } from './scene';

export interface SampleRequest {
  /** Somebody who may send it. */
  as: Actor;
  params?: Record<string, unknown>;
  query?: unknown;
  body?: unknown;
  headers?: Record<string, string>;
}

export interface Sample {
  endpoint: Endpoint;
  /** A request that succeeds once. Build one at a time: some change the practice for a moment. */
  build(scene: Scene): Promise<SampleRequest> | SampleRequest;
  /** Every owner of the practice may send it, not just the one whose objects it names. */
  practiceWide: boolean;
}

type Typed<E extends Endpoint> = EndpointRequest<E> & SampleRequest;

export function sample<E extends Endpoint>(
  endpoint: E,
  build: (scene: Scene) => Promise<Typed<E>> | Typed<E>,
  { practiceWide = false } = {},
): Sample {
  return { endpoint, build, practiceWide };
}

export function sendSample(endpoint: Endpoint, request: SampleRequest): Promise<Answer> {
  return request.as.send(endpoint.method, pathOf(endpoint, request), request.body, request.headers);
}

/** The `params` of a route that takes one id. */
export async function idOf(thing: Promise<{ id: string }>): Promise<{ id: string }> {
  return { id: (await thing).id };
}
