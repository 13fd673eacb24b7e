import { cardNetworkGuard } from './cards/guard';
import { mallGuard } from './malls/guard';
import { operatorGuard } from './operators/guard';
import { deviceGuard, userGuard } from './sign-in/guard';

/** For each kind of access, the check that says who is calling, or refuses. */
export const guards = {
  public: async (): Promise<undefined> => undefined,
  device: deviceGuard,
  user: userGuard,
  operator: operatorGuard,
  cardNetwork: cardNetworkGuard,
  mall: mallGuard,
};

export type Callers = { [Kind in keyof typeof guards]: Awaited<ReturnType<(typeof guards)[Kind]>> };
