import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { gzipSync } from 'node:zlib';
import Fastify from 'fastify';
import { afterAll, expect, test } from 'vitest';
import { serveSites } from './serve';

// A dot folder, as when the package is installed under ~/.npm.
const root = mkdtempSync(join(tmpdir(), '.voucher-test-'));
afterAll(() => rmSync(root, { recursive: true }));
for (const [path, content] of Object.entries({
  'app/index.html': 'the app',
  'app/assets/@fonts/main.abc.js': 'the script',
  'app/assets/@fonts/main.abc.js.gz': gzipSync('the script'),
  'console/index.html': 'the back office',
  'outside.txt': 'not served',
})) {
  mkdirSync(dirname(join(root, path)), { recursive: true });
  writeFileSync(join(root, path), content);
}

const http = Fastify();
serveSites(http, { app: join(root, 'app'), console: join(root, 'console') });

test.each([
  ['/', 'the app'],
  ['/gifts/123?from=inbox', 'the app'],
  ['/console/', 'the back office'],
  ['/console/merchants/123', 'the back office'],
])('%s gets the index of its site, which is checked at each visit', async (url, text) => {
  const { body, headers } = await http.inject(url);
  expect(body).toBe(text);
  expect(headers['cache-control']).toBe('no-cache');
});

test('a site asked for without its slash redirects, and keeps the query', async () => {
  expect((await http.inject('/console?lang=en')).headers.location).toBe('/console/?lang=en');
});

test('a hashed file is compressed, and cached for good', async () => {
  const { headers } = await http.inject({
    url: '/assets/%40fonts/main.abc.js',
    headers: { 'accept-encoding': 'gzip' },
  });
  expect(headers['content-encoding']).toBe('gzip');
  expect(headers['cache-control']).toContain('immutable');
});

test.each(['/api/unknown', '/console/api/unknown', '/assets/old.js', '/..%2foutside.txt'])(
  '%s is not found',
  async (url) => expect((await http.inject(url)).statusCode).toBe(404),
);

test('no other page may frame the back office', async () => {
  expect((await http.inject('/console/')).headers['content-security-policy']).toContain(
    "frame-ancestors 'none'",
  );
});
