import * as Sentry from '@sentry/react-native';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import axios from 'axios';
import { call, http } from '@/api/client';
import { crashReports } from './crashReports';

jest.unmock('@sentry/react-native');

const PRIVATE = {
  password: '592047',
  deviceSecret: 'c0ffee'.repeat(10) + 'abcd',
  token: 'eyJhbGciOiJIUzI1NiJ9.eyJzdWIiOiJ1c2VyIn0.c2lnbmF0dXJl',
  card: '9410-1234-5678-9012',
  account: '110234567890',
  name: '홍길동',
};
const payment = {
  idempotencyKey: '3f0c2a54-7d1b-4e7a-9a55-0b8f6d2c1e90',
  merchantCode: '10000016',
  price: 12_000,
  auth: { method: 'password', credential: PRIVATE.password, deviceSecret: PRIVATE.deviceSecret },
};

/** Plays both the failing API and Sentry's endpoint. */
const envelopes: string[] = [];
const server = createServer(async (request, response) => {
  const body = await text(request);
  const isSentry = request.url.includes('/envelope/');
  if (isSentry) envelopes.push(body);
  response.writeHead(isSentry ? 200 : 500).end(isSentry ? '{}' : JSON.stringify(PRIVATE));
});
let host: string;

beforeAll(async () => {
  await new Promise((listening) => server.listen(0, '127.0.0.1', listening));
  host = `127.0.0.1:${server.address().port}`;
  http.defaults.baseURL = `http://${host}/api`;
  http.defaults.headers.common['X-Token'] = PRIVATE.token;
  // React Native's fetch needs a phone; this one posts the same bytes through Node.
  globalThis.fetch = async (url, { body }) => {
    const { status } = await axios.post(url, body);
    return { status, headers: new Map() };
  };
});

afterAll(async () => {
  await Sentry.close();
  server.closeAllConnections();
  server.close();
});

test('without a DSN, crash reporting never starts', () => {
  crashReports.start('');
  expect(Sentry.getClient()).toBeUndefined();
});

test('a failed payment is reported without card, account or auth data', async () => {
  crashReports.start(`http://key@${host}/1`);
  Sentry.addBreadcrumb({ message: `typed ${PRIVATE.password}` });
  Sentry.setUser({ username: PRIVATE.name });

  await call('POST /payments', { body: payment }).catch(crashReports.report);
  // As the global handler would report errors that nobody caught.
  await http.post('/payments', payment).catch(Sentry.captureException);
  Sentry.captureException({ ...PRIVATE, payment });
  const { name, ...secrets } = PRIVATE;
  crashReports.report(new TypeError(`Cannot pay with ${Object.values(secrets).join(' or ')}`));
  await Sentry.flush();

  const events = envelopes.map((envelope) => JSON.parse(envelope.split('\n')[2]));
  expect(events.map(({ exception }) => exception.values.at(-1).type).sort()).toEqual([
    'AxiosError',
    'Error',
    'TypeError',
    'UnknownOutcomeError',
  ]);
  for (const secret of [...Object.values(PRIVATE), payment.idempotencyKey])
    expect(envelopes.join('\n')).not.toContain(secret);
});
