import { expect, test } from 'vitest';
import { useWorld } from '../testing/harness';
import { REQUESTS_PER_MINUTE } from './rate-limit';

const world = await useWorld();

test("past a user's request rate the server refuses that user, and no other", async () => {
  const [eager, other] = [await world.signUp(), await world.signUp()];
  let refusal;
  // Twice the limit, since the real minute may turn once meanwhile.
  for (let sent = 0; !refusal && sent <= 2 * REQUESTS_PER_MINUTE; sent += 50) {
    const outcomes = await Promise.all(Array.from({ length: 50 }, () => eager.send('GET /wallet')));
    refusal = outcomes.find(({ problem }) => problem)?.problem;
  }
  expect(refusal).toMatchObject({ code: 'TOO_MANY_REQUESTS', status: 429 });
  expect((await other.send('GET /wallet')).status).toBe(200);
});
