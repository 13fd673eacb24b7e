import { randomUUID } from 'node:crypto';
import type { Context } from '@voucher/server';
import { addOperator } from '@voucher/server/operators/accounts';
import { callerOf, withToken, type Caller, type Input, type Transport } from './http';

export interface Operator extends Caller {
  username: string;
  password: string;
  /** The token of the latest sign-in. */
  token(): string;
}

/** Adds a new operator and signs them in. They sign in again when the clock has ended their session. */
export async function signInOperator({
  context,
  transport,
}: {
  context: Pick<Context, 'db' | 'keys' | 'clock'>;
  transport: Transport;
}): Promise<Operator> {
  const account = { username: `operator-${randomUUID().slice(0, 8)}`, password: randomUUID() };
  await addOperator(context, account);

  const signIn = async (): Promise<string> =>
    (await callerOf(transport).call('POST /operator/session', { body: account })).accessToken;
  let token = await signIn();
  // Calls that find the session ended share one sign-in, since each costs a password hash.
  let renewal: { of: string; token: Promise<string> } | undefined;

  const caller = callerOf(async <Reply>(route: string, input?: Input) => {
    const used = token;
    const outcome = await transport<Reply>(route, withToken(input, used));
    if (outcome.status !== 401) return outcome;
    if (renewal?.of !== used) renewal = { of: used, token: signIn() };
    token = await renewal.token;
    return transport<Reply>(route, withToken(input, token));
  });
  return { ...caller, ...account, token: () => token };
}
