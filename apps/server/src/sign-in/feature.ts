import { SECOND_MS, SMS_CODE_LIFE_MS } from '@voucher/core';
import type { Me } from '@voucher/core/api';
import { eq } from 'drizzle-orm';
import type { Feature } from '../platform/serve';
import { setDeviceMethod, setPassword } from './auth-methods';
import { enrolNewDevice } from './devices';
import { loadCaller, type Caller } from './guard';
import { readMe } from './me';
import { resetPassword } from './password-reset';
import { saveProfile } from './profile';
import { endSession, forgetExpiredSignIns, refreshSession, startSession } from './sessions';
import { sendSmsCode, spendSmsCode, trySmsCode } from './sms-codes';
import { users } from './tables';

export const signInFeature: Feature = {
  routes(serve, context) {
    async function meAfter(caller: Caller, change: Promise<void>): Promise<Me> {
      await change;
      return readMe(context, await loadCaller(context, caller.sessionId));
    }

    serve('POST /auth/otp/request', async ({ body, request }) => {
      await sendSmsCode(context, body.phone, body.language, request.ip);
      return { expiresInSeconds: SMS_CODE_LIFE_MS / SECOND_MS };
    });
    serve('POST /auth/otp/verify', async ({ body }) => {
      const code = await trySmsCode(context, body.phone, body.code);
      await spendSmsCode(context, code);
      return startSession(context, body.phone, code.language, body.deviceSecret);
    });
    serve('POST /auth/refresh', ({ body }) => refreshSession(context, body.refreshToken));
    serve('POST /auth/device', ({ caller, body }) =>
      meAfter(caller, enrolNewDevice(context, caller, body)),
    );
    serve('POST /auth/password-reset', ({ caller, body }) =>
      meAfter(caller, resetPassword(context, caller, body)),
    );
    serve('POST /auth/sign-out', ({ caller }) => endSession(context, caller.sessionId));

    serve('GET /me', ({ caller }) => readMe(context, caller));
    serve('PUT /me/profile', ({ caller, body }) =>
      meAfter(caller, saveProfile(context, caller, body)),
    );
    serve('PUT /me/language', async ({ caller, body }) => {
      await context.db.update(users).set(body).where(eq(users.id, caller.userId));
    });
    serve('PUT /me/password', ({ caller, body }) =>
      meAfter(caller, setPassword(context, caller, body)),
    );
    serve('PUT /me/pattern', ({ caller, body }) =>
      meAfter(caller, setDeviceMethod(context, caller, 'pattern', body.pattern, body.auth)),
    );
    serve('PUT /me/biometric', ({ caller, body }) =>
      meAfter(caller, setDeviceMethod(context, caller, 'biometric', body.credential, body.auth)),
    );
  },
  jobs: [forgetExpiredSignIns],
};
