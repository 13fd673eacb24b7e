import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import type { Clock } from '@voucher/server/platform/clock';
import Fastify from 'fastify';
import { guardLocalRoutes } from '../local-only';
import { answerError } from '../problems';
import { createStandInBank, type StandInBank } from './bank';
import { openBankRecords } from './bank-records';
import { serveStandInControls } from './controls';
import { signedRoutes } from './signed-route';
import { createStandInSms, type ReceivedSms, type StandInSms } from './sms';

export interface StandInOptions {
  dataDir: string;
  /** The key with which the server signs its requests. */
  key: string;
  port?: number;
  /** Added to every answer. */
  latencyMs?: number;
  clock?: Clock;
  onSms?: (sms: ReceivedSms) => void;
}

export interface StandIns {
  /** The gateways are at /bank and /sms, and their controls under /sandbox/api. */
  url: string;
  bank: StandInBank;
  sms: StandInSms;
  close(): Promise<void>;
}

/** Starts the bank and the SMS gateway on a loopback port of their own. */
export async function startStandIns(options: StandInOptions): Promise<StandIns> {
  const { dataDir, key, clock, port = 0, latencyMs = 0 } = options;
  mkdirSync(dataDir, { recursive: true });
  const bank = createStandInBank(openBankRecords(join(dataDir, 'bank.jsonl')));
  const sms = createStandInSms(options.onSms);

  const http = Fastify({ forceCloseConnections: true }).setErrorHandler(answerError);
  guardLocalRoutes(http);
  for (const [prefix, standIn] of Object.entries({ '/bank': bank, '/sms': sms }))
    http.register(async (scope) => standIn.serve(signedRoutes(scope, { key, clock, latencyMs })), {
      prefix,
    });
  http.register(async (api) => serveStandInControls(api, { bank, sms }), {
    prefix: '/sandbox/api',
  });

  return {
    url: await http.listen({ host: '127.0.0.1', port }),
    bank,
    sms,
    async close() {
      await http.close();
      bank.endDelays();
      bank.records.close();
    },
  };
}
