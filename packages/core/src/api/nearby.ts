import { z } from 'zod';
import { MERCHANT_CATEGORIES } from '../merchant-categories';
import { id, pageOf, text } from './fields';
import { promotion } from './payments';
import type { Refusals, Routes } from './route';

export const nearbyRefusals = {} as const satisfies Refusals;

const district = z.object({ province: z.string(), district: z.string() });

const nearbyMerchant = district.extend({
  id,
  name: z.string(),
  category: z.enum(MERCHANT_CATEGORIES),
  address: z.string(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  hours: z.string(),
  phone: z.string(),
  description: z.string(),
  distanceMetres: z.int().nullable().describe('In a straight line; within 4% inside Korea'),
  promotions: z.array(promotion).describe('Those running now'),
});
export type NearbyMerchant = z.infer<typeof nearbyMerchant>;

/** A form sends an empty parameter for a filter that is not set. */
function filter<Field extends z.ZodType>(
  field: Field,
): z.ZodType<z.output<Field> | undefined, z.input<Field> | undefined> {
  return z.preprocess((value) => (value === '' ? undefined : value), field.optional()) as never;
}

const degrees = (limit: number): z.ZodCoercedNumber<number> =>
  z.coerce.number<number>().min(-limit).max(limit);

const merchantSearch = z
  .object({
    lat: filter(degrees(90)).optional(),
    lng: filter(degrees(180)).optional(),
    category: filter(z.enum(MERCHANT_CATEGORIES)).optional(),
    district: filter(text(60)).optional().describe('As in 중구, or 서울 중구 for one province'),
    cursor: id.optional(),
  })
  .refine(({ lat, lng }) => (lat === undefined) === (lng === undefined), {
    path: ['lng'],
    message: 'Give both lat and lng, or neither',
  });
export type MerchantSearch = z.infer<typeof merchantSearch>;

export const nearbyRoutes = {
  'GET /merchants': {
    summary:
      'Approved shops: nearest first when a position is given, otherwise by district and name',
    access: 'user',
    query: merchantSearch,
    reply: pageOf(nearbyMerchant),
  },
  'GET /districts': {
    summary: 'Every district that has an approved shop, in one page',
    access: 'user',
    reply: pageOf(district),
  },
} as const satisfies Routes;
