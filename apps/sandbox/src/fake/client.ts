import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { request } from 'node:http';
import { createInterface } from 'node:readline';
import { json } from 'node:stream/consumers';
import type { User } from '../client';
import type { Shop, ShopPlan } from '../shops';
import type { CallFaultInput, SeenCall } from './interference';
import type { UserPlan } from './main';

type FakeUser = Pick<
  User,
  'id' | 'name' | 'phone' | 'birthDate' | 'password' | 'tokens' | 'deviceSecret'
>;

export interface Fake {
  apiUrl: string;
  /** Any route under /sandbox/api, named as in `POST /clock`. */
  control<Reply>(route: string, body?: object): Promise<Reply>;
  addUser(plan?: UserPlan): Promise<FakeUser>;
  addShop(plan?: ShopPlan): Promise<Omit<Shop, 'owner'>>;
  interfere(fault: CallFaultInput): Promise<void>;
  /** The API calls that arrived since the last `reset`, oldest first. */
  calls(): Promise<SeenCall[]>;
  /** Forgets the faults and the calls, and keeps the data. */
  reset(): Promise<void>;
  stop(): Promise<void>;
}

/**
 * Starts the fake: in memory, or on a copy of the data that `release` saved. This file imports only
 * Node's own modules, so that Jest can load it.
 */
export async function startFake(release = ''): Promise<Fake> {
  const child = spawn(
    process.execPath,
    ['--import', 'tsx', '--eval', "import('@voucher/sandbox/fake/main')", release],
    { stdio: ['pipe', 'pipe', 'inherit'] },
  );
  const exited = once(child, 'exit');
  const [url] = await Promise.race([once(createInterface(child.stdout), 'line'), exited]);
  if (typeof url !== 'string') throw new Error('The fake did not start');

  // React Native's Jest preset replaces `fetch`.
  async function control<Reply>(route: string, body: object = {}): Promise<Reply> {
    const [method, path] = route.split(' ');
    const hasBody = method !== 'GET' && method !== 'DELETE';
    const headers = hasBody ? { 'content-type': 'application/json' } : {};
    const sent = request(`${url}/sandbox/api${path}`, { method, headers, agent: false });
    const [response] = await once(sent.end(hasBody ? JSON.stringify(body) : ''), 'response');
    const reply = response.statusCode === 204 ? void response.resume() : await json(response);
    if (response.statusCode >= 400) throw new Error(`${route}: ${JSON.stringify(reply)}`);
    return reply as Reply;
  }

  return {
    apiUrl: `${url}/api`,
    control,
    addUser: (plan) => control('POST /users', plan),
    addShop: (plan) => control('POST /shops', plan),
    interfere: (fault) => control('POST /calls/faults', fault),
    calls: async () => (await control<{ items: SeenCall[] }>('GET /calls')).items,
    reset: () => control('DELETE /calls'),
    async stop() {
      child.stdin.end();
      await exited;
    },
  };
}
