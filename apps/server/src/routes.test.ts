import { randomUUID } from 'node:crypto';
import { routes, type Route } from '@voucher/core/api';
import { signInOperator } from '@voucher/sandbox/client/operator';
import { expect, test } from 'vitest';
import { z } from 'zod';
import { useWorld, withToken, type Input } from './testing/harness';

const world = await useWorld();
const user = await world.signUp();
const unenrolled = await world.verifyPhone(user.phone);
const operator = await signInOperator(world);
const userToken = user.tokens.accessToken;
const tokens = { public: '', device: userToken, user: userToken, operator: operator.token() };

const table = Object.entries<Route>(routes);
const routesFor = (...kinds) => table.filter(([, { access }]) => kinds.includes(access));
const guarded = table.filter(([, { access }]) => access !== 'public');
// Partners sign or key their requests, so their input is tested beside their own routes.
const callable = routesFor(...Object.keys(tokens));

const NOT_TEXT = 'a\0b';
const paramsOf = (name) =>
  Object.fromEntries([...name.matchAll(/:(\w+)/g)].map(([, key]) => [key, randomUUID()]));
const fieldsOf = (schema) =>
  Object.keys(z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' }).properties ?? {});
const send = (name, token, input: Input = {}) =>
  world.transport(name, withToken({ params: paramsOf(name), ...input }, token));

/** The routes that do not answer with `code`, each with what it answered. */
async function exceptions(chosen, token, code) {
  expect(chosen).not.toEqual([]);
  const found: string[] = [];
  for (const [name] of chosen) {
    const { status, problem } = await send(name, token);
    if (problem?.code !== code) found.push(`${name}: ${status} ${problem?.code}`);
  }
  return found;
}

test('the OpenAPI document lists exactly the routes of the table', async () => {
  const { body } = await world.transport<{ paths: object }>('GET /openapi.json');
  const listed = Object.entries(body!.paths).flatMap(([path, methods]) =>
    Object.keys(methods).map(
      (method) => `${method.toUpperCase()} ${path.replace(/\{(\w+)\}/g, ':$1')}`,
    ),
  );
  expect(listed.sort()).toEqual(Object.keys(routes).sort());
});

test.each(['', 'not-a-token'])('the token "%s" opens no guarded route', async (token) => {
  expect(await exceptions(guarded, token, 'UNAUTHENTICATED')).toEqual([]);
});

test('a device that has not given the password opens no user route', async () => {
  const { accessToken } = unenrolled.tokens;
  expect(await exceptions(routesFor('user'), accessToken, 'SIGN_IN_UNFINISHED')).toEqual([]);
});

test("a user's token opens no operator or partner route", async () => {
  const others = routesFor('operator', 'mall', 'cardNetwork');
  expect(await exceptions(others, userToken, 'UNAUTHENTICATED')).toEqual([]);
});

test("an operator's token opens no user route", async () => {
  const others = routesFor('user', 'device');
  expect(await exceptions(others, tokens.operator, 'UNAUTHENTICATED')).toEqual([]);
});

test.each(callable.filter(([, { params, query, body }]) => params ?? query ?? body))(
  '%s refuses malformed input and names a field',
  async (name, { access, params, query, body }) => {
    async function expectRefusal(input, fields) {
      const { status, problem } = await send(name, tokens[access], input);
      const label = JSON.stringify({ input, problem });
      expect([status, problem?.code], label).toEqual([400, 'INVALID_REQUEST']);
      expect(fields, label).toContain(String(problem?.field).split('.')[0]);
    }

    for (const key of params ? fieldsOf(params) : [])
      await expectRefusal({ params: { ...paramsOf(name), [key]: NOT_TEXT } }, [key]);
    // Only the first fault is named, and that may be a required field that is left out here.
    const queryFields = query ? fieldsOf(query) : [];
    for (const key of queryFields)
      await expectRefusal({ query: { [key]: NOT_TEXT }, body: body && {} }, queryFields);
    if (!body) return;
    for (const wrong of [null, [], 'text']) await expectRefusal({ body: wrong }, ['body']);
    const bodyFields = fieldsOf(body);
    for (const key of bodyFields) await expectRefusal({ body: { [key]: [[]] } }, bodyFields);
  },
);

test.each(callable.filter(([, { body }]) => body))(
  '%s refuses a body over the size limit',
  async (name, { access }) => {
    const { status, problem } = await send(name, tokens[access], { body: 'a'.repeat(32 * 1024) });
    expect([status, problem?.code]).toEqual([413, 'TOO_LARGE']);
  },
);
