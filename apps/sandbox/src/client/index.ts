import { randomInt } from 'node:crypto';
import { createControls, type Controls } from './controls';
import { verifyDevice, type Device } from './device';
import { callerOf, request, type Caller, type Transport } from './http';
import { userOf, type Person, type User } from './user';

export type { Device } from './device';
export * from './http';
export type { LinkedAccount, Person, User } from './user';

/** The API and the sandbox's controls, over HTTP. `call` and `send` carry no token. */
export interface Client extends Caller, Controls {
  transport: Transport;
  /** Passes the SMS code, and nothing more. */
  verifyPhone(phone: string, deviceSecret?: string): Promise<Device>;
  signUp(person?: Partial<Person>, deviceSecret?: string): Promise<User>;
  /** Signs a known user in, on a new device unless `deviceSecret` is given. */
  signIn(person: Person, deviceSecret?: string): Promise<User>;
}

const FIRST_NUMBER = 20_000_000;
const NUMBERS = 70_000_000;
let phoneSerial = randomInt(NUMBERS);

/** A mobile number that this process has not given out before. */
export function newPhone(): string {
  return `010${FIRST_NUMBER + (phoneSerial++ % NUMBERS)}`;
}

export function createClient({
  url,
  controlsUrl = url,
  transport = (route, input) => request(`${url}/api`, route, input),
}: {
  url: string;
  /** The stand-ins' address, where they run apart from the server. */
  controlsUrl?: string;
  /** Replaces the sending of each API request, for example to repeat it. */
  transport?: Transport;
}): Client {
  const controls = createControls(controlsUrl);
  const verifyPhone: Client['verifyPhone'] = (phone, deviceSecret) =>
    verifyDevice(transport, controls, phone, deviceSecret);

  return {
    ...callerOf(transport),
    ...controls,
    transport,
    verifyPhone,
    async signUp(
      { name = '홍길동', phone = newPhone(), birthDate = '1956-04-12', password = '258014' } = {},
      deviceSecret,
    ) {
      const device = await verifyPhone(phone, deviceSecret);
      await device.call('PUT /me/profile', { body: { name, birthDate } });
      const me = await device.call('PUT /me/password', {
        body: { password, deviceSecret: device.deviceSecret },
      });
      return userOf(device, { id: me.id, phone: me.phone, name, birthDate, password });
    },
    async signIn({ name, phone, birthDate, password }, deviceSecret) {
      const device = await verifyPhone(phone, deviceSecret);
      const { id, step } = await device.call('GET /me');
      if (step === 'enrolDevice')
        await device.call('POST /auth/device', {
          body: { password, deviceSecret: device.deviceSecret },
        });
      return userOf(device, { id, phone, name, birthDate, password });
    },
  };
}
