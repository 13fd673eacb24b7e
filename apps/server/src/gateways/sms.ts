import { z } from 'zod';
import type { Gateway } from './gateway';

export const smsProtocol = {
  send: {
    /** A repeat with the same `messageId` sends nothing more. */
    request: z.object({ messageId: z.uuid(), phone: z.string(), text: z.string() }),
    reply: z.object({ outcome: z.enum(['accepted', 'refused', 'unavailable']) }),
  },
};

export type SmsMessage = z.infer<typeof smsProtocol.send.request>;
export type SmsOutcome = z.infer<typeof smsProtocol.send.reply>['outcome'];
export type SendSms = (message: SmsMessage) => Promise<SmsOutcome>;

export function createSms(gateway: Gateway): SendSms {
  return async (message) =>
    (await gateway('send', message, smsProtocol.send.reply))?.outcome ?? 'unavailable';
}
