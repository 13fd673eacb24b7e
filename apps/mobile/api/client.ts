import { SECOND_MS, routeAddress } from '@voucher/core';
import type { RouteInput, RouteName, RouteReply, Tokens } from '@voucher/core/api';
import axios, { AxiosError, isAxiosError, type AxiosRequestConfig } from 'axios';
import { API_URL } from '@/constants/apiUrl';
import { endSession, keepSession, useSession, type Session } from '@/stores/session';
import { RefusalError, UnknownOutcomeError, isRefusal } from './errors';

export * from './errors';

const CALL_TIMEOUT_MS = 10 * SECOND_MS;
const UPLOAD_TIMEOUT_MS = 60 * SECOND_MS;

export const http = axios.create({
  baseURL: API_URL,
  timeout: CALL_TIMEOUT_MS,
  // A Wi-Fi portal answers 200 with a page, which must not pass for a reply.
  responseType: 'json',
  transitional: { clarifyTimeoutError: true, silentJSONParsing: false },
});

/** An axios error holds the request's body and token, so none leaves this file. */
function ownError({ response, code: failure }: AxiosError): Error {
  if (!response)
    return new UnknownOutcomeError(failure === AxiosError.ETIMEDOUT ? 'timeout' : 'unreachable');
  const { code, status, title, record, ...details } = Object(response.data);
  // An answer without a code comes from a proxy, which cannot know what the server did.
  return response.status < 500 && typeof code === 'string'
    ? new RefusalError(code as RefusalError['code'], details, record)
    : new UnknownOutcomeError('server');
}

async function send<Reply>(request: AxiosRequestConfig, accessToken?: string): Promise<Reply> {
  try {
    const headers = { ...request.headers, Authorization: accessToken && `Bearer ${accessToken}` };
    return (await http.request<Reply>({ ...request, headers })).data;
  } catch (error) {
    throw isAxiosError(error) ? ownError(error) : error;
  }
}

/** Refresh tokens rotate, so all calls that went out with the same tokens share one refresh. */
const refreshes = new WeakMap<Session, Promise<Tokens>>();

function isCurrent({ id }: Session): boolean {
  return useSession.getState().session?.id === id;
}

function refresh(expired: Session): Promise<Tokens> {
  let refreshing = refreshes.get(expired);
  if (!refreshing) {
    refreshing = send<Tokens>(
      requestFor('POST /auth/refresh', { body: { refreshToken: expired.refreshToken } }),
    ).then(async (tokens) => {
      if (!isCurrent(expired)) throw new RefusalError('UNAUTHENTICATED');
      await keepSession({ ...tokens, id: expired.id });
      return tokens;
    });
    refreshes.set(expired, refreshing);
    // After a lost reply the old refresh token still works, so the next call tries again.
    refreshing.catch(() => refreshes.delete(expired));
  }
  return refreshing;
}

async function sendSignedIn<Reply>(request: AxiosRequestConfig): Promise<Reply> {
  const { session } = useSession.getState();
  try {
    return await send<Reply>(request, session?.accessToken);
  } catch (error) {
    if (!session || !isCurrent(session) || !isRefusal(error, 'UNAUTHENTICATED')) throw error;
  }
  try {
    const { accessToken } = await refresh(session);
    return await send<Reply>(request, accessToken);
  } catch (error) {
    if (isRefusal(error, 'UNAUTHENTICATED') && isCurrent(session)) await endSession('expired');
    throw error;
  }
}

interface Input {
  params?: object;
  query?: object;
  body?: unknown;
}

function requestFor(name: RouteName, { params, query, body }: Input = {}): AxiosRequestConfig {
  const { method, path } = routeAddress(name, params);
  return {
    method,
    url: path,
    params: query,
    data: body,
    // Left alone, axios would call an empty POST a form.
    headers: { 'Content-Type': body !== undefined && 'application/json' },
  };
}

type InputArgument<Name extends RouteName> = keyof RouteInput<Name> extends never
  ? [input?: RouteInput<Name>]
  : [input: RouteInput<Name>];

/** Calls a route of the API. Rejects with a `RefusalError` or an `UnknownOutcomeError`. */
export function call<Name extends RouteName>(
  name: Name,
  ...[input]: InputArgument<Name>
): Promise<RouteReply<Name>> {
  return sendSignedIn(requestFor(name, input as Input));
}

/** As `call`, for a route that takes multipart/form-data. */
export function upload<Name extends RouteName>(
  name: Name,
  form: FormData,
  input?: Omit<RouteInput<Name>, 'body'>,
): Promise<RouteReply<Name>> {
  return sendSignedIn({
    ...requestFor(name, input as Input),
    data: form,
    headers: { 'Content-Type': 'multipart/form-data' },
    timeout: UPLOAD_TIMEOUT_MS,
  });
}
