import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { endSession, restoreSession, startSession, useSession } from '@/stores/session';
import { call, http } from './client';
import { signOut } from './me';

type Handler = (request: IncomingMessage, response: ServerResponse) => unknown;

/** Issues numbered tokens, of which only the newest works, unless a test takes a route over. */
let generation: number;
let overrides: Record<string, Handler>;
let seen: string[];

function reply(response: ServerResponse, status: number, body: object) {
  response.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify(body));
}
const unauthenticated: Handler = (_, response) => reply(response, 401, { code: 'UNAUTHENTICATED' });
const tokens = () => ({
  accessToken: `access-${generation}`,
  refreshToken: `refresh-${generation}`,
});

const normally: Handler = async (request, response) => {
  const body = await text(request);
  if (request.url === '/auth/refresh') {
    if (JSON.parse(body).refreshToken !== tokens().refreshToken)
      return unauthenticated(request, response);
    generation += 1;
    return reply(response, 200, tokens());
  }
  if (request.headers.authorization !== `Bearer access-${generation}`)
    return unauthenticated(request, response);
  reply(response, 200, { url: request.url, body, type: request.headers['content-type'] });
};

const server = createServer((request, response) => {
  seen.push(request.url!);
  (overrides[request.url!] ?? normally)(request, response);
});

/** Keeps the next request to a route waiting; resolves to the function that lets it through. */
function hold(url: string) {
  return new Promise<() => void>((arrived) => {
    overrides[url] = (request, response) => {
      delete overrides[url];
      arrived(() => normally(request, response));
    };
  });
}

const signInExpired = () => startSession({ ...tokens(), accessToken: 'expired' });
const session = () => useSession.getState().session;
const count = (url: string) => seen.filter((one) => one === url).length;

beforeAll(async () => {
  await new Promise<void>((listening) => server.listen(0, '127.0.0.1', listening));
  http.defaults.baseURL = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  http.defaults.proxy = false;
});
afterAll(() => {
  server.closeAllConnections();
  server.close();
});
beforeEach(async () => {
  [generation, overrides, seen] = [0, {}, []];
  await startSession(tokens());
});
afterEach(() => endSession('signedOut'));

describe('a call', () => {
  it('fills in the path and the query', async () => {
    expect(await call('GET /payments/:id', { params: { id: 'a/b' } })).toMatchObject({
      url: '/payments/a%2Fb',
    });
    expect(await call('GET /history', { query: { type: 'Gift', month: undefined } })).toMatchObject(
      { url: '/history?type=Gift' },
    );
  });

  it('names a content type only when it has a body', async () => {
    expect(await call('POST /auth/sign-out')).not.toHaveProperty('type');
    expect(await call('PUT /me/language', { body: { language: 'en' } })).toMatchObject({
      type: 'application/json',
      body: '{"language":"en"}',
    });
  });

  it('turns a 4xx into a refusal with its details and record, and without the token', async () => {
    overrides['/wallet'] = (_, response) =>
      reply(response, 409, {
        code: 'UNDER_REVIEW',
        status: 409,
        title: '',
        shortfall: 5,
        record: { id: 'held' },
      });
    const error = await call('GET /wallet').catch((thrown) => thrown);
    expect({ ...error }).toEqual({
      name: 'RefusalError',
      code: 'UNDER_REVIEW',
      details: { shortfall: 5 },
      record: { id: 'held' },
    });
  });

  it.each<[string, Handler, string]>([
    ['a 5xx', (_, response) => reply(response, 503, { code: 'UNAVAILABLE' }), 'server'],
    ["a proxy's 4xx", (_, response) => response.writeHead(408).end('<h1>Timeout</h1>'), 'server'],
    [
      "a Wi-Fi portal's page",
      (_, response) =>
        response.writeHead(200, { 'content-type': 'text/html' }).end('<h1>Log in</h1>'),
      'server',
    ],
    ['a dropped connection', (request) => request.socket.destroy(), 'unreachable'],
    [
      'a reply cut short',
      (request, response) =>
        response
          .writeHead(200, { 'content-length': 99 })
          .write('{', () => request.socket.destroy()),
      'server',
    ],
  ])('leaves the outcome unknown after %s', async (_, handler, reason) => {
    overrides['/wallet'] = handler;
    await expect(call('GET /wallet')).rejects.toMatchObject({
      name: 'UnknownOutcomeError',
      reason,
    });
    expect(session()).not.toBeNull();
  });

  it('leaves the outcome unknown after a timeout', async () => {
    const timeout = jest.replaceProperty(http.defaults, 'timeout', 20);
    overrides['/wallet'] = () => {};
    await expect(call('GET /wallet')).rejects.toMatchObject({ reason: 'timeout' });
    timeout.restore();
  });
});

describe('an expired token', () => {
  beforeEach(signInExpired);

  it('is refreshed, the call repeats unchanged, and the new tokens survive a restart', async () => {
    expect(await call('PUT /me/language', { body: { language: 'ko' } })).toMatchObject({
      body: '{"language":"ko"}',
    });
    await restoreSession();
    expect(session()).toMatchObject({ refreshToken: 'refresh-1' });
  });

  it('is refreshed once for many calls at a time', async () => {
    await Promise.all(Array.from({ length: 8 }, () => call('GET /wallet')));
    expect(count('/auth/refresh')).toBe(1);
  });

  it('is not refreshed again by a slow call whose 401 comes after the refresh', async () => {
    const held = hold('/me');
    const slow = call('GET /me');
    const release = await held;
    await call('GET /wallet');
    release();
    await slow;
    expect(count('/auth/refresh')).toBe(1);
  });

  it('signs out on a second 401', async () => {
    overrides['/wallet'] = unauthenticated;
    await expect(call('GET /wallet')).rejects.toMatchObject({ code: 'UNAUTHENTICATED' });
    expect(seen).toEqual(['/wallet', '/auth/refresh', '/wallet']);
    expect(useSession.getState()).toMatchObject({ session: null, endReason: 'expired' });
  });

  it('signs out for good when the refresh is refused', async () => {
    generation = 7;
    await expect(call('GET /wallet')).rejects.toMatchObject({ code: 'UNAUTHENTICATED' });
    await restoreSession();
    expect(session()).toBeNull();
  });

  it.each<[string, Handler]>([
    ['loses its reply', (request) => request.socket.destroy()],
    ['meets a 5xx', (_, response) => reply(response, 500, { code: 'SERVER_ERROR' })],
    ['is rate-limited', (_, response) => reply(response, 429, { code: 'TOO_MANY_REQUESTS' })],
  ])('stays signed in when the refresh %s, and the next call recovers', async (_, handler) => {
    overrides['/auth/refresh'] = handler;
    await expect(call('GET /wallet')).rejects.toThrow();
    overrides = {};
    expect(await call('GET /wallet')).toMatchObject({ url: '/wallet' });
  });

  it('does not sign back in when the refresh ends after a sign-out', async () => {
    const held = hold('/auth/refresh');
    const calling = call('GET /wallet').catch((error) => error);
    const release = await held;
    await endSession('signedOut');
    release();
    expect(await calling).toMatchObject({ code: 'UNAUTHENTICATED' });
    await restoreSession();
    expect(session()).toBeNull();
  });

  it("never repeats one user's call as the next user", async () => {
    const held = hold('/wallet');
    const calling = call('GET /wallet').catch((error) => error);
    const release = await held;
    await startSession(tokens());
    release();
    expect(await calling).toMatchObject({ code: 'UNAUTHENTICATED' });
    expect(seen).toEqual(['/wallet']);
    expect(session()).not.toBeNull();
  });
});

describe('signing out', () => {
  it('tells the server, also when the token has expired', async () => {
    await signInExpired();
    await signOut();
    expect(seen).toEqual(['/auth/sign-out', '/auth/refresh', '/auth/sign-out']);
    expect(useSession.getState()).toMatchObject({ session: null, endReason: 'signedOut' });
  });

  it('works without a network, and keeps the device secret', async () => {
    await restoreSession();
    const { deviceSecret } = useSession.getState();
    overrides['/auth/sign-out'] = (request) => request.socket.destroy();
    await signOut();
    await restoreSession();
    expect(deviceSecret).toMatch(/^[0-9a-f]{64}$/);
    expect(useSession.getState()).toMatchObject({ session: null, deviceSecret });
  });
});
