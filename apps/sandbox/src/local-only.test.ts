import Fastify from 'fastify';
import { expect, test } from 'vitest';
import { guardLocalRoutes } from './local-only';

const MACHINE = '192.168.0.10';
const PHONE = '192.168.0.23';

const http = Fastify();
guardLocalRoutes(http, MACHINE);
for (const url of ['/api/wallet', '/api/operator/users', '/sandbox/api/sms', '/console/*'])
  http.get(url, async () => 'answered');

test.each([
  [PHONE, MACHINE, '/api/wallet', 200],
  [PHONE, 'elsewhere.example', '/api/wallet', 403],
  [PHONE, MACHINE, '/sandbox/api/sms', 403],
  [PHONE, MACHINE, '/%73andbox/api/sms', 403],
  [PHONE, 'localhost', '/sandbox/api/sms', 403],
  [PHONE, MACHINE, '/console/', 403],
  [PHONE, MACHINE, '/api/operator/users', 403],
  ['127.0.0.1', 'LOCALHOST:3000', '/console/', 200],
  ['::1', '[::1]:3000', '/sandbox/api/sms', 200],
  ['::ffff:127.0.0.1', 'localhost', '/sandbox/api/sms', 200],
])('with a phone let in, %s asking %s for %s gets %i', async (remoteAddress, host, url, status) => {
  expect((await http.inject({ url, remoteAddress, headers: { host } })).statusCode).toBe(status);
});
