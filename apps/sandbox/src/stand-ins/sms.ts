import { smsProtocol } from '@voucher/server/gateways/sms';
import { takeFault, type SmsFault } from './faults';
import { NO_ANSWER, type ServeSigned } from './signed-route';

const KEPT_MESSAGES = 10_000;

export interface ReceivedSms {
  messageId: string;
  phone: string;
  text: string;
  /** Only on sign-in messages. */
  code?: string;
}

export interface StandInSms {
  /** Newest first. */
  inbox(phone?: string): ReceivedSms[];
  clear(): void;
  fault?: SmsFault;
  serve(route: ServeSigned): void;
}

export function createStandInSms(onSms?: (sms: ReceivedSms) => void): StandInSms {
  const messages = new Map<string, ReceivedSms>();

  function receive(message: ReceivedSms): void {
    if (messages.has(message.messageId)) return;
    const received = { ...message, code: /\[(\d{6})\]/.exec(message.text)?.[1] };
    messages.set(message.messageId, received);
    if (messages.size > KEPT_MESSAGES) messages.delete(messages.keys().next().value!);
    onSms?.(received);
  }

  const sms: StandInSms = {
    inbox: (phone) =>
      [...messages.values()].filter((message) => !phone || message.phone === phone).reverse(),
    clear: () => messages.clear(),
    serve: (route) =>
      route('send', smsProtocol.send, (message) => {
        const mode = takeFault(sms.fault)?.mode;
        if (mode === 'refused' || mode === 'unavailable') return { outcome: mode };
        receive(message);
        return mode === 'drop-reply' ? NO_ANSWER : { outcome: 'accepted' as const };
      }),
  };
  return sms;
}
