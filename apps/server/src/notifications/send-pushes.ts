import { DAY_MS, MINUTE_MS, SECOND_MS, later, type Language } from '@voucher/core';
import type { Notification, PushData } from '@voucher/core/api';
import { inArray, sql } from 'drizzle-orm';
import type { ExpoPushMessage } from 'expo-server-sdk';
import { PUSH_BATCH, createPush } from '../gateways/push';
import type { Context } from '../platform/context';
import type { Job } from '../platform/jobs';
import { bodyIn } from './inbox';
import { failureOf, heedFailures } from './push-tokens';
import { notifications, pushTickets } from './tables';

const LEASED_ROWS = 500;
/** After this, an alert is no news. It stays in the inbox. */
const GIVE_UP_MS = DAY_MS;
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

/**
 * Gives one row for each token to push to, and null when nothing is due. Payment alerts go ahead of
 * an announcement's backlog. The lease is also the back-off: it lasts as long as the notification
 * is old, from two minutes to thirty.
 */
async function leaseDue({ db, clock }: Context): Promise<DuePush[] | null> {
  const now = sql`${clock.now()}::timestamptz`;
  const { rows } = await db.execute<{ pushes: DuePush[]; leased: number }>(sql`
    with leased as (
      update notifications n set push_due_at = case
        when created_at > ${later(clock.now(), -GIVE_UP_MS)} and exists (select from push_tokens t where t.user_id = n.user_id)
        then ${now} + least(greatest(${now} - created_at, interval '2 minutes'), interval '30 minutes') end
      where id = any(array(
        select id from notifications where push_due_at <= ${now}
        order by type <> 'Payment', push_due_at limit ${LEASED_ROWS} for update skip locked))
      returning *)
    select (select count(*) from leased) leased, to_json(array(
      select push from (
        select n.id, type, body_ko "bodyKo", body_en "bodyEn", subject, subject_id "subjectId", language, token
        from leased n join push_tokens t using (user_id) join users u on u.id = n.user_id
        where push_due_at is not null order by type <> 'Payment', n.created_at, n.id) push)) pushes`);
  return rows[0]!.leased > 0 ? rows[0]!.pushes : null;
}

function messageOf(push: DuePush): ExpoPushMessage & { to: string } {
  const { id, subject, subjectId, type, language, token } = push;
  return {
    to: token,
    title: TITLES[type][language],
    body: bodyIn(language, push),
    data: { id, subject, subjectId } satisfies PushData,
    channelId: 'default',
    ...(type === 'Payment' && { priority: 'high', sound: 'default' }),
  };
}

/** Sends at least once: after a lost reply, a phone may show an alert twice. */
export const sendPushes: Job = {
  name: 'send pushes',
  everyMs: SECOND_MS,
  async run(context) {
    const { db, clock, config, log } = context;
    const due = await leaseDue(context);
    if (!due) return false;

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
      const accepted = outcomes.flatMap(({ token, outcome }) =>
        outcome.status === 'ok' ? [{ id: outcome.id, token, dueAt, createdAt: clock.now() }] : [],
      );
      if (accepted.length > 0) await db.insert(pushTickets).values(accepted);
      await heedFailures(context, outcomes);
    }

    const waiting = new Set([...unsent].map(({ id }) => id));
    const finished = due.map(({ id }) => id).filter((id) => !waiting.has(id));
    if (finished.length > 0)
      await db
        .update(notifications)
        .set({ pushDueAt: null })
        .where(inArray(notifications.id, finished));
    return true;
  },
};
