import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND_MS } from '@voucher/core';
import {
  Expo,
  type ExpoPushMessage,
  type ExpoPushReceipt,
  type ExpoPushTicket,
} from 'expo-server-sdk';
import type { Logger } from 'pino';
import { Agent } from 'undici';
import type { Config } from '../platform/config';

const TIMEOUT_MS = 10 * SECOND_MS;
/** Expo takes no more from a project. Past it, a request is refused and its alerts wait minutes. */
const PUSHES_A_SECOND = 600;
export const PUSH_BATCH = Expo.pushNotificationChunkSizeLimit;

const connections = new Agent({ headersTimeout: TIMEOUT_MS, bodyTimeout: TIMEOUT_MS });

type Message = ExpoPushMessage & { to: string };

/** Null means that no valid answer came. */
export interface Push {
  /** One ticket for each message, in order. */
  send(messages: Message[]): Promise<ExpoPushTicket[] | null>;
  receipts(ticketIds: string[]): Promise<Record<string, ExpoPushReceipt> | null>;
}

interface ExpoError extends Error {
  code?: string;
  statusCode?: number;
  details?: Record<string, string[]>;
}

export function createPush(
  { url = 'https://exp.host', accessToken }: Config['push'],
  log: Logger,
): Push {
  // The SDK has no option for its address.
  const { origin } = new URL(url);
  const httpAgent = connections.compose(
    (dispatch) => (request, handler) => dispatch({ ...request, origin }, handler),
  );
  const expo = new Expo({ accessToken, httpAgent });

  /** Expo refuses a whole request that mixes projects, so one foreign token would hold up everyone. */
  async function sendByProject(messages: Message[], error: ExpoError): Promise<ExpoPushTicket[]> {
    if (error.code !== 'PUSH_TOO_MANY_EXPERIENCE_IDS') throw error;
    const tickets = new Map<Message, ExpoPushTicket>();
    for (const tokens of Object.values(error.details ?? {})) {
      const own = messages.filter(({ to }) => tokens.includes(to));
      const answers = await expo.sendPushNotificationsAsync(own).catch(noAnswer);
      answers?.forEach((ticket, index) => tickets.set(own[index]!, ticket));
    }
    if (tickets.size === 0) throw error;
    return messages.map(
      (message) => tickets.get(message) ?? { status: 'error', message: 'Not sent' },
    );
  }

  function noAnswer({ name, code, statusCode }: ExpoError): null {
    // Not the error itself, whose text can quote tokens.
    log.warn({ failure: code ?? name, statusCode }, "Expo's push service gave no valid answer");
    return null;
  }

  return {
    async send(messages) {
      const pause = sleep((messages.length * SECOND_MS) / PUSHES_A_SECOND);
      const tickets = await expo
        .sendPushNotificationsAsync(messages)
        .catch((error: ExpoError) => sendByProject(messages, error))
        .catch(noAnswer);
      await pause;
      return tickets;
    },
    receipts: (ticketIds) => expo.getPushNotificationReceiptsAsync(ticketIds).catch(noAnswer),
  };
}
