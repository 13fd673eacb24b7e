import { routeAddress, type Refusal, type RefusalCode, type RefusalDetails } from '@voucher/core';
import type { RouteInput, RouteName, RouteReply } from '@voucher/core/api';
import axios, { type AxiosRequestConfig, type AxiosResponse } from 'axios';
import { getSession, setSession } from './session';

/** The server's answer when it is not a success. Any other error means that no answer came. */
export class CallError extends Error implements Refusal {
  constructor(
    readonly code: RefusalCode,
    readonly details: RefusalDetails = {},
  ) {
    super(code);
  }
}

export type InputArgument<Name extends RouteName> = keyof RouteInput<Name> extends never
  ? [input?: RouteInput<Name>]
  : [input: RouteInput<Name>];

async function send(
  name: RouteName,
  input: { params?: object; query?: object; body?: unknown } = {},
  config: AxiosRequestConfig = {},
): Promise<AxiosResponse> {
  const session = getSession();
  const { method, path } = routeAddress(name, input.params);
  const response = await axios.request({
    method,
    url: `/api${path}`,
    params: input.query,
    data: input.body,
    headers: session ? { Authorization: `Bearer ${session.accessToken}` } : {},
    validateStatus: null,
    ...config,
  });
  if (response.status < 300) return response;

  if (response.status === 401 && getSession() === session) setSession(null);
  const problem =
    response.data instanceof Blob ? JSON.parse(await response.data.text()) : response.data;
  const { code = 'SERVER_ERROR', ...details } = Object(problem);
  throw new CallError(code, details);
}

/** Calls a route of the API. */
export async function call<Name extends RouteName>(
  name: Name,
  ...[input]: InputArgument<Name>
): Promise<RouteReply<Name>> {
  return (await send(name, input as object)).data;
}

/** As `call`, for a route that takes one file as multipart/form-data. */
export async function upload<Name extends RouteName>(
  name: Name,
  file: File,
  input: RouteInput<Name>,
): Promise<RouteReply<Name>> {
  const body = new FormData();
  body.append('file', file);
  return (await send(name, { ...input, body })).data;
}

/** As `call`, for a route that answers with a file. A plain link could not carry the token. */
export async function fetchFile<Name extends RouteName>(
  name: Name,
  ...[input]: InputArgument<Name>
): Promise<Blob> {
  return (await send(name, input as object, { responseType: 'blob' })).data;
}

export function saveFile(file: Blob, fileName: string): void {
  const link = Object.assign(document.createElement('a'), {
    href: URL.createObjectURL(file),
    download: fileName,
  });
  link.click();
  URL.revokeObjectURL(link.href);
}
