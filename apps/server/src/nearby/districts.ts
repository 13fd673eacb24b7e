import { PROVINCES, type District, type Province } from '@voucher/core';
import { sql } from 'drizzle-orm';
import type { Queries } from '../platform/database';

/** Skips through the index from one district to the next. DISTINCT would read every shop. */
export async function listDistricts(db: Queries): Promise<District[]> {
  const { rows } = await db.execute<Record<keyof District, string>>(sql`
    with recursive found as (
      (select province, district from merchants where status = 'Approved' order by 1, 2 limit 1)
      union all
      select following.* from found, lateral (
        select province, district from merchants
        where status = 'Approved' and (province, district) > (found.province, found.district)
        order by 1, 2 limit 1) following)
    select * from found`);
  const rank = ({ province }: District): number => PROVINCES.indexOf(province as Province);
  return rows.sort((a, b) => rank(a) - rank(b));
}
