import type { z } from 'zod';

/**
 * Who may call a route.
 * - `device`: any valid token, also before sign-up or enrolment is finished.
 * - `user`: a signed-up user on an enrolled device.
 */
export type Access = 'public' | 'device' | 'user' | 'operator' | 'cardNetwork' | 'mall';

export interface Route {
  summary: string;
  access: Access;
  /** Routes that see rushes give way to those for which a customer stands at a till. */
  priority?: 'payment' | 'givesWay';
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  /** Without `reply` or `download`, the route answers 204. */
  reply?: z.ZodType;
  /** Answers 202, with the same reply, while the bank has not decided. */
  mayBePending?: true;
  /** The route takes multipart/form-data; this describes its parts. */
  upload?: string;
  /** The route answers with a file; this describes it. */
  download?: string;
}

/** Routes by method and path, as in `GET /payments/:id`. */
export type Routes = Record<`${'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE'} /${string}`, Route>;

/** For each code, its HTTP status and what it means. */
export type Refusals = Record<string, readonly [status: number, title: string]>;
