import type { Logger } from 'pino';
import type { Bank } from '../gateways/bank';
import type { SendSms } from '../gateways/sms';
import type { Clock } from './clock';
import type { Config } from './config';
import type { Db } from './database';
import type { Keys } from './keys';
import type { Find } from './lookups';
import type { Runner } from './runner';

/** What every feature is given. */
export interface Context {
  config: Config;
  clock: Clock;
  log: Logger;
  keys: Keys;
  /** Never use these two inside an operation or a transaction: with a pool of one they would hang. */
  db: Db;
  find: Find;
  runner: Runner;
  bank: Bank;
  sendSms: SendSms;
}
