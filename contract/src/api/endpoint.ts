import type { z } from 'zod';

import type { Subject } from './subjects';

/**
 * Who may call a route at all; each operation then limits the caller to their own objects.
 * `display` admits a reception display's token as well as staff.
 */
export type Access = 'public' | 'user' | 'staff' | 'manager' | 'display';

export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** Below `/api`, with `:name` for each of `params`. */
  path: string;
  summary: string;
  access: Access;
  params?: z.ZodObject;
  query?: z.ZodType;
  body?: z.ZodType;
  /** Without one the answer is 204. */
  response?: z.ZodType;
  /** Answers 201. */
  creates?: true;
  /** What a read shows, or what a write changes. The app refreshes reads by them. */
  subjects?: readonly Subject[];
}

export function endpoint<const E extends Endpoint>(definition: E): E {
  return definition;
}

type Part = 'params' | 'query' | 'body';

/** What a client sends. */
export type EndpointRequest<E extends Endpoint> = {
  [P in Part & keyof E]: z.input<E[P]>;
};

/** What the server receives, cleaned by the schemas. */
export type EndpointInput<E extends Endpoint> = {
  [P in Part & keyof E]: z.output<E[P]>;
};

export type EndpointReply<E extends Endpoint> = E extends { response: infer R }
  ? z.output<R>
  : void;
