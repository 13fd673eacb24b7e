import { MINUTE_MS, SECOND_MS, later, type Language } from '@voucher/core';
import type { Notification, PushData } from '@voucher/core/api';
import { sql } from 'drizzle-orm';
import type { ExpoPushMessage } from 'expo-server-sdk';
import { PUSH_BATCH, createPush } from '../gateways/push';
import type { Db } from '../platform/database';
import type { Job } from '../platform/jobs';
import { bodyIn } from './inbox';
import { endLease, leaseOutbox } from './outbox';
import { failureOf, heedFailures } from './push-tokens';
import { pushTickets } from './tables';

/** Expo's advice on how long a receipt may take. */
const RECEIPT_DELAY_MS = 15 * MINUTE_MS;

/** Korean law has an advertisement begin with (광고). */
const TITLES: Record<Notification['type'], Record<Language, string>> = {
  Payment: { ko: '거래 알림', en: 'Activity' },
  Notice: { ko: '안내', en: 'Notice' },
  Promo: { ko: '(광고) 혜택 소식', en: '(광고) Promotion' },
};

type DuePush = PushData &
  Pick<Notification, 'type'> & {
    bodyKo: string;
    bodyEn: string;
    language: Language;
    token: string;
  };

/** One row for each token to push to. The subqueries keep it to index probes, whatever the statistics say. */
async function readPushes(db: Db, notificationIds: string[]): Promise<DuePush[]> {
  const { rows } = await db.execute<DuePush & Record<string, unknown>>(sql`
    select id, type, body_ko "bodyKo", body_en "bodyEn", subject, subject_id "subjectId",
      (select language from users where id = n.user_id), token
    from unnest(${sql.param(notificationIds)}::uuid[]) asked,
      lateral (select * from notifications where id = asked limit 1) n,
      lateral (select token from push_tokens where user_id = n.user_id offset 0) phones
    order by type <> 'Payment', created_at, id`);
  return rows;
}

function messageOf(push: DuePush): ExpoPushMessage & { to: string } {
  const { id, subject, subjectId, type, language, token } = push;
  return {
    to: token,
    title: TITLES[type][language],
    body: bodyIn(language, push),
    data: { id, subject, subjectId } satisfies PushData,
    channelId: 'default',
    priority: type === 'Payment' ? 'high' : undefined,
    sound: type === 'Payment' ? 'default' : undefined,
  };
}

/** Sends at least once: after a lost reply, a phone may show an alert twice. */
export const sendPushes: Job = {
  name: 'send pushes',
  everyMs: SECOND_MS,
  async run(context) {
    const { db, clock, config, log } = context;
    const lease = await leaseOutbox(context);
    if (!lease) return false;
    const due = await readPushes(db, lease.notificationIds);

    const push = createPush(config.push, log);
    const unsent = new Set(due);
    for (let start = 0; start < due.length; start += PUSH_BATCH) {
      const batch = due.slice(start, start + PUSH_BATCH);
      const tickets = await push.send(batch.map(messageOf));
      if (!tickets) break;

      const outcomes = batch.map((sent, index) => ({
        sent,
        token: sent.token,
        outcome: tickets[index]!,
      }));
      for (const one of outcomes)
        if (failureOf(one) !== 'MessageRateExceeded') unsent.delete(one.sent);
      const dueAt = later(clock.now(), RECEIPT_DELAY_MS);
      const accepted = outcomes.flatMap(({ token, outcome }): [string, string][] =>
        outcome.status === 'ok' ? [[outcome.id, token]] : [],
      );
      if (accepted.length > 0)
        await db.insert(pushTickets).values({ tickets: accepted, dueAt, createdAt: clock.now() });
      await heedFailures(context, outcomes);
    }

    await endLease(
      db,
      lease,
      [...unsent].map(({ id }) => id),
    );
    return true;
  },
};
