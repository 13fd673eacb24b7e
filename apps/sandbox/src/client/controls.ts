import type { z } from 'zod';
import type { Account, AccountId } from '../stand-ins/bank-records';
import type { bankFault, smsFault } from '../stand-ins/faults';
import type { ReceivedSms } from '../stand-ins/sms';
import { replyOf, request, type Input } from './http';

type BankFault = z.input<typeof bankFault>;

/** The routes under /sandbox/api. */
export interface Controls {
  /** Any of them, named as in `GET /audit`. */
  control<Reply>(route: string, input?: Input): Promise<Reply>;
  /** Newest first. */
  sms(phone: string): Promise<ReceivedSms[]>;
  /** The newest sign-in code. */
  smsCode(phone: string): Promise<string>;
  smsFault(mode: z.input<typeof smsFault>['mode'], count?: number): Promise<void>;
  bankBalance(account: AccountId): Promise<number>;
  changeBankAccount(account: AccountId, change: Partial<Account>): Promise<void>;
  bankFault(mode: BankFault['mode'], details?: Omit<BankFault, 'mode'>): Promise<void>;
  /** Also lets delayed transfers go ahead. */
  clearFaults(): Promise<void>;
}

const ACCOUNT_PATH = '/bank/accounts/:bankCode/:accountNumber';

export function createControls(url: string): Controls {
  async function control<Reply>(route: string, input?: Input): Promise<Reply> {
    return replyOf(route, await request<Reply>(`${url}/sandbox/api`, route, input));
  }
  async function sms(phone: string): Promise<ReceivedSms[]> {
    return (await control<{ items: ReceivedSms[] }>('GET /sms', { query: { phone } })).items;
  }

  return {
    control,
    sms,
    async smsCode(phone) {
      const code = (await sms(phone)).find((message) => message.code)?.code;
      if (!code) throw new Error(`No sign-in code was sent to ${phone}`);
      return code;
    },
    smsFault: (mode, count) => control('POST /sms/faults', { body: { mode, count } }),
    bankBalance: async (params) =>
      (await control<Account>(`GET ${ACCOUNT_PATH}`, { params })).balance,
    changeBankAccount: (params, body) => control(`PATCH ${ACCOUNT_PATH}`, { params, body }),
    bankFault: (mode, details) => control('POST /bank/faults', { body: { mode, ...details } }),
    clearFaults: () => control('DELETE /faults'),
  };
}
