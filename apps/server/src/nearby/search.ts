import { readDistrict } from '@voucher/core';
import { PAGE_SIZE, type MerchantSearch, type NearbyMerchant, type Page } from '@voucher/core/api';
import { and, eq, gt, inArray, lte, sql, type SQL } from 'drizzle-orm';
import { merchants, promotions } from '../merchants/tables';
import type { Queries } from '../platform/database';
import { PAGE_ROWS } from '../platform/paging';
import { onWire } from '../platform/wire';

const METRES_PER_DEGREE = 111_195;

/** How far a shop is from a position, in degrees. The left side is that of the position index. */
function degreesFrom(lat: number, lng: number): SQL<number | null> {
  return sql`(point(lng * 0.81, lat) <-> point(${lng}::float8 * 0.81, ${lat}::float8))`;
}

/** A cursor is the last shop's id, and a page starts after that shop's place in the order. */
function after(order: SQL, cursor: string | undefined): SQL {
  return cursor
    ? sql`(${order}) > (select ${order} from merchants where id = ${cursor})`
    : sql`true`;
}

/** The ids of one page. Each plan reads about a page of an index, or one district's shops. */
function pageIds({ lat, lng, category, district, cursor }: MerchantSearch): SQL {
  const area = district ? readDistrict(district) : undefined;
  const listed = and(sql`status = 'Approved'`, category && eq(merchants.category, category));

  if (lat === undefined || lng === undefined) {
    const order = sql`province, district, name, id`;
    const page = (...where: SQL[]): SQL =>
      sql`select ${order} from merchants where ${and(listed, ...where)} order by ${order} limit ${PAGE_ROWS}`;
    if (!area) return page(after(order, cursor));
    // A page from each province: given them all at once, the planner walks the whole index.
    // `|| ''` keeps the cursor out of the index, where it would run the scan past the district's end.
    const ofProvince = page(
      sql`province = asked and district = ${area.district}`,
      after(sql`province || '', name, id`, cursor),
    );
    return sql`
      select id from unnest(${sql.param(area.provinces)}::text[]) asked, lateral (${ofProvince}) found
      order by ${order} limit ${PAGE_ROWS}`;
  }

  const wanted = and(
    listed,
    area &&
      and(inArray(merchants.province, [...area.provinces]), eq(merchants.district, area.district)),
  );
  // `+ 0` keeps the position index out: it would pass every nearer shop on its way to a far district.
  const distance = area ? sql`${degreesFrom(lat, lng)} + 0` : degreesFrom(lat, lng);
  // That index orders by distance alone, so all who tie for the last place are read and then sorted.
  return sql`
    select id from (
      select id, ${distance} as distance from merchants
      where ${wanted} and lat is not null and ${after(sql`${distance}, id`, cursor)}
      order by distance fetch first (${PAGE_ROWS}::int) rows with ties) nearest
    order by distance, id limit ${PAGE_ROWS}`;
}

export async function searchMerchants(
  db: Queries,
  search: MerchantSearch,
  now: Date,
): Promise<Page<NearbyMerchant>> {
  const { rows } = await db.execute<{ id: string }>(pageIds(search));
  const ids = rows.slice(0, PAGE_SIZE).map(({ id }) => id);
  const { lat, lng } = search;
  const degrees = lat === undefined || lng === undefined ? sql<null>`null` : degreesFrom(lat, lng);

  const [shops, running] = await Promise.all([
    db.select({ shop: merchants, degrees }).from(merchants).where(inArray(merchants.id, ids)),
    db
      .select()
      .from(promotions)
      .where(
        and(
          inArray(promotions.merchantId, ids),
          lte(promotions.startsAt, now),
          gt(promotions.endsAt, now),
        ),
      )
      .orderBy(promotions.endsAt, promotions.id),
  ]);

  return {
    items: shops
      .sort((a, b) => ids.indexOf(a.shop.id) - ids.indexOf(b.shop.id))
      .map(({ shop, degrees }) => ({
        ...shop,
        distanceMetres: degrees === null ? null : Math.round(degrees * METRES_PER_DEGREE),
        promotions: running.filter(({ merchantId }) => merchantId === shop.id).map(onWire),
      })),
    nextCursor: rows.length > PAGE_SIZE ? ids.at(-1)! : null,
  };
}
