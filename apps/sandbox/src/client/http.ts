import { routeAddress } from '@voucher/core';
import type { RefusalCode, RouteInput, RouteName, RouteReply } from '@voucher/core/api';
import { request as sendRequest } from 'undici';

export interface Problem extends Record<string, unknown> {
  code: RefusalCode;
  status: number;
  title: string;
}

export type Outcome<Reply> = { status: number; headers: Headers } & (
  { body: Reply; problem?: undefined } | { body?: undefined; problem: Problem }
);

export interface Input {
  params?: object;
  query?: object;
  body?: unknown;
  /** Sent as multipart/form-data, in place of `body`. */
  form?: FormData;
  headers?: Record<string, string>;
}

export class RefusedError extends Error {
  readonly code: RefusalCode;

  constructor(
    route: string,
    readonly problem: Problem,
  ) {
    super(`${route} was refused: ${JSON.stringify(problem)}`);
    this.code = problem.code;
  }
}

async function encode({
  body,
  form,
}: Input): Promise<{ type?: string; content?: Buffer | string }> {
  if (!form)
    return body === undefined ? {} : { type: 'application/json', content: JSON.stringify(body) };
  const encoded = new Response(form);
  return {
    type: encoded.headers.get('content-type')!,
    content: Buffer.from(await encoded.arrayBuffer()),
  };
}

/** Sends one request to a route named as in `GET /payments/:id`. A reply that is not JSON comes as a Buffer. */
export async function request<Reply>(
  baseUrl: string,
  route: string,
  { params, query = {}, body, form, headers }: Input = {},
): Promise<Outcome<Reply>> {
  const { method, path } = routeAddress(route, params);
  const url = new URL(baseUrl + path);
  for (const [name, value] of Object.entries(query))
    if (value !== undefined) url.searchParams.set(name, String(value));

  // Not `fetch`, whose streams cost a simulated user more than the server spends on the answer.
  const { type, content: sent } = await encode({ body, form });
  const response = await sendRequest(url, {
    method,
    headers: { 'content-type': type, ...headers },
    body: sent,
  });
  const head = {
    status: response.statusCode,
    headers: new Headers(response.headers as Record<string, string>),
  };
  const bytes = Buffer.from(await response.body.arrayBuffer());
  const isJson = head.headers.get('content-type')?.includes('json');
  const content = isJson ? JSON.parse(bytes.toString()) : bytes.length ? bytes : undefined;
  return head.status < 300 ? { ...head, body: content } : { ...head, problem: content };
}

export function replyOf<Reply>(route: string, outcome: Outcome<Reply>): Reply {
  if (outcome.problem) throw new RefusedError(route, outcome.problem);
  return outcome.body;
}

type InputArgument<Name extends RouteName> =
  object extends RouteInput<Name>
    ? [input?: RouteInput<Name> & Pick<Input, 'form' | 'headers'>]
    : [input: RouteInput<Name> & Pick<Input, 'form' | 'headers'>];

export interface Caller {
  /** Gives the status, and the reply or the problem. */
  send<Name extends RouteName>(
    name: Name,
    ...input: InputArgument<Name>
  ): Promise<Outcome<RouteReply<Name>>>;
  /** Gives the reply, or throws a `RefusedError`. */
  call<Name extends RouteName>(
    name: Name,
    ...input: InputArgument<Name>
  ): Promise<RouteReply<Name>>;
}

export type Transport = <Reply>(route: string, input?: Input) => Promise<Outcome<Reply>>;

export function callerOf(transport: Transport): Caller {
  return {
    send: (name, ...[input]) => transport(name, input as Input),
    call: async (name, ...[input]) => replyOf(name, await transport(name, input as Input)),
  };
}

export function withToken(input: Input | undefined, token: string): Input {
  return { ...input, headers: { authorization: `Bearer ${token}`, ...input?.headers } };
}
