/** Finds the ids for which two queries of (id, amount) disagree. A missing row counts as 0. */
function differences(expected: string, booked: string): string {
  return `select id, coalesce(expected.amount, 0) expected, coalesce(booked.amount, 0) booked
          from (${expected}) expected (id, amount) full join (${booked}) booked (id, amount) using (id)
          where coalesce(expected.amount, 0) <> coalesce(booked.amount, 0)`;
}

function entriesBy(column: string, account: string): string {
  return `select ${column}, sum(amount) from entries where account = '${account}' and ${column} is not null group by 1`;
}

/** For each thing that can be wrong, the query that finds it. */
export const AUDIT_CHECKS: Record<string, string> = {
  "A movement's entries do not sum to zero": `select record_id, movement, sum(amount) from entries group by 1, 2 having sum(amount) <> 0`,
  'A wallet differs from its entries': differences(
    'select user_id, balance from wallets',
    entriesBy('owner_id', 'wallet'),
  ),
  'A wallet differs from its lots': differences(
    'select user_id, balance from wallets',
    'select user_id, sum(face - used - refunded) from lots group by 1',
  ),
  'A lot differs from its entries': differences(
    'select id, face - used - refunded from lots',
    entriesBy('lot_id', 'wallet'),
  ),
  "A lot's reserved part differs from its entries": differences(
    'select id, reserved from lots',
    entriesBy('lot_id', 'reserved'),
  ),
  "A lot's refunded part differs from its payouts": differences(
    'select id, refunded from lots',
    `select source_id, sum(face_amount) from payouts where kind <> 'settlement' group by 1`,
  ),
  'A top-up or gift differs from its lot': differences(
    `select id, face_amount from top_ups where status in ('Completed', 'Cancelled', 'Refunded')
     union all select id, amount from gifts where status = 'Claimed'`,
    'select id, face from lots',
  ),
  'A reservation differs from its payment or gift': differences(
    `select id, amount from payments where status = 'Held'
     union all select id, amount from gifts where status in ('Held', 'Sent')`,
    entriesBy('record_id', 'reserved'),
  ),
  'A payment differs from what its merchant earned': differences(
    `select id, amount from payments where status = 'Approved'`,
    `select record_id, sum(amount) from entries where account = 'merchant' and movement <> 'settle' group by 1`,
  ),
  "A merchant's account differs from its unsettled payments": differences(
    `select merchant_id, sum(amount) from payments where status = 'Approved' and settlement_id is null group by 1`,
    entriesBy('owner_id', 'merchant'),
  ),
  "A company's budget is negative": `select owner_id, sum(amount) from entries where account = 'company' group by 1 having sum(amount) < 0`,
  'The money owed to bank accounts differs from the unpaid payouts': differences(
    `select 0, sum(amount) from payouts where status <> 'Paid'`,
    `select 0, sum(amount) from entries where account = 'payout'`,
  ),
  'A top-up or payout differs from its finished transfers': differences(
    `select id, charged_amount from top_ups where status in ('Completed', 'Cancelled', 'Refunded')
     union all select id, amount from payouts where status = 'Paid'`,
    `select record_id, sum(amount) from transfers where status = 'Done' group by 1`,
  ),
  'A top-up or payout under way has no transfer under way': differences(
    `select id, charged_amount from top_ups where status = 'Pending'
     union all select id, amount from payouts where status = 'Sending'`,
    `select record_id, sum(amount) from transfers where status = 'Pending' group by 1`,
  ),
  "The bank's account differs from the finished transfers": differences(
    `select 0, sum(case direction when 'deposit' then amount else -amount end) from transfers where status = 'Done'`,
    `select 0, sum(amount) from entries where account = 'bank'`,
  ),
};
