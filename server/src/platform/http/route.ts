import type { Endpoint, EndpointInput, EndpointReply } from '@vetpractice/contract/api';
import type { FastifyReply, FastifyRequest } from 'fastify';

import type { Principal } from '../caller';
import type { CallerContext, Context } from '../context';

export type Authenticate = (context: Context, token: string) => Promise<Principal | null>;

export type ContextFor<E extends Endpoint> = E['access'] extends 'public'
  ? Context
  : E['access'] extends 'display'
    ? Context & { principal: Principal }
    : CallerContext;

/** For the few routes that stream, choose their status or need the caller's address. */
export interface Exchange {
  request: FastifyRequest;
  reply: FastifyReply;
}

export type Handler<E extends Endpoint> = (
  context: ContextFor<E>,
  input: EndpointInput<E>,
  exchange: Exchange,
) => Promise<EndpointReply<E> | FastifyReply>;

export interface Route {
  endpoint: Endpoint;
  handle(context: Context, input: object, exchange: Exchange): Promise<unknown>;
  /** Leaves the route out unless the settings call for it. */
  enabled?: (context: Context) => boolean;
}

/** The contract's endpoint says who may call it and what passes in and out. */
export function route<E extends Endpoint>(endpoint: E, handle: Handler<E>): Route {
  return { endpoint, handle };
}
