import type { Person } from '../client';
import { answerError } from '../problems';
import type { ShopPlan } from '../shops';
import { openRelease } from '../testing/releases/saved';
import { startWorld, type World, type WorldOptions } from '../testing/world';
import { interfereWithCalls } from './interference';

/**
 * The in-memory fake that the app's component tests run as a child process: the real routes on an
 * in-memory database, behind a layer that delays, drops or refuses any call.
 */

export interface UserPlan extends Partial<Person> {
  topUp?: number;
}

const options: WorldOptions = {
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
};
const [, release] = process.argv;
const world: World = await (release ? openRelease(release, options) : startWorld(options));
console.log(world.url);

// Its input closes when the test process ends, however that happens.
process.stdin.resume().on('end', () => void world.close().then(() => process.exit()));
