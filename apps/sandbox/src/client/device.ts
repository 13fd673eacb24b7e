import { randomBytes } from 'node:crypto';
import type { Tokens } from '@voucher/core/api';
import type { Controls } from './controls';
import { callerOf, withToken, type Caller, type Input, type Transport } from './http';

/** A phone that has passed the SMS code. Like the app, it refreshes its tokens once on a 401. */
export interface Device extends Caller {
  phone: string;
  deviceSecret: string;
  /** The current pair. */
  tokens: Tokens;
}

export async function verifyDevice(
  transport: Transport,
  controls: Controls,
  phone: string,
  deviceSecret = randomBytes(32).toString('hex'),
): Promise<Device> {
  const stranger = callerOf(transport);
  await stranger.call('POST /auth/otp/request', { body: { phone } });
  const tokens = await stranger.call('POST /auth/otp/verify', {
    body: { phone, code: await controls.smsCode(phone), deviceSecret },
  });

  let refreshing: Promise<void> | undefined;
  async function refresh(): Promise<void> {
    try {
      const { body } = await stranger.send('POST /auth/refresh', {
        body: { refreshToken: tokens.refreshToken },
      });
      Object.assign(tokens, body);
    } finally {
      refreshing = undefined;
    }
  }

  const caller = callerOf(async <Reply>(route: string, input?: Input) => {
    const { accessToken } = tokens;
    const outcome = await transport<Reply>(route, withToken(input, accessToken));
    if (outcome.status !== 401) return outcome;
    if (accessToken === tokens.accessToken) await (refreshing ??= refresh());
    return transport<Reply>(route, withToken(input, tokens.accessToken));
  });
  return { ...caller, phone, deviceSecret, tokens };
}
