import type { Person } from '../client';
import { answerError } from '../problems';
import type { ShopPlan } from '../shops';
import { startWorld, type World } from '../testing/world';
import { interfereWithCalls } from './interference';

/**
 * The in-memory fake that the app's component tests run as a child process: the real routes on an
 * in-memory database, behind a layer that delays, drops or refuses any call.
 */

export interface UserPlan extends Partial<Person> {
  topUp?: number;
}

const world: World = await startWorld({
  inMemory: true,
  backgroundJobs: true,
  beforeListening(http) {
    interfereWithCalls(http);
    http.register(
      async (api) => {
        api.setErrorHandler(answerError);
        api.post<{ Body: ShopPlan }>('/shops', ({ body }) => world.addShop(body));
        api.post<{ Body: UserPlan }>('/users', async ({ body: { topUp, ...person } }) => {
          const user = await world.signUp(person);
          if (topUp) await user.topUp(topUp);
          return user;
        });
      },
      { prefix: '/sandbox/api' },
    );
  },
});
console.log(world.url);

// Its input closes when the test process ends, however that happens.
process.stdin.resume().on('end', () => void world.close().then(() => process.exit()));
