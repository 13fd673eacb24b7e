import {
  LICENCE_TYPES,
  MAX_LICENCE_BYTES,
  MERCHANT_CODE_LENGTH,
  merchantCodeFor,
} from '@voucher/core';
import { merchantApplication, type Merchant, type MerchantApplication } from '@voucher/core/api';
import { and, eq, ne, type SQL } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import { fileTypeFromBuffer } from 'file-type';
import { randomInt } from 'node:crypto';
import type { Context } from '../platform/context';
import { newId } from '../platform/ids';
import { Refused, found, refuse, refuseField } from '../platform/refused';
import { users } from '../sign-in/tables';
import { toMerchant, type MerchantRow } from './records';
import { employees, licences, merchants } from './tables';

const LIMITS = { fileSize: MAX_LICENCE_BYTES, files: 1, fields: 20, fieldSize: 2000 };

interface Upload {
  details: MerchantApplication;
  licence: { mediaType: string; content: Buffer };
}

export async function readApplication(request: FastifyRequest): Promise<Upload> {
  const fields: Record<string, unknown> = {};
  let content: Buffer | undefined;
  try {
    for await (const part of request.parts({ limits: LIMITS })) {
      if (part.type === 'field') fields[part.fieldname] = part.value;
      else if (part.fieldname === 'licence') content = await part.toBuffer();
      else refuseField(part.fieldname, 'The only file is licence');
    }
  } catch (error) {
    if (error instanceof Refused) throw error;
    if (error instanceof request.server.multipartErrors.RequestFileTooLargeError)
      refuse('LICENCE_TOO_LARGE');
    refuseField('body', 'Expected a complete multipart/form-data form with one file');
  }

  const parsed = merchantApplication.safeParse(fields);
  if (!parsed.success)
    refuseField(parsed.error.issues[0]!.path.join('.'), parsed.error.issues[0]!.message);
  if (!content) refuseField('licence', 'Attach the business licence');
  const mediaType = (await fileTypeFromBuffer(content))?.mime ?? '';
  if (!LICENCE_TYPES.includes(mediaType)) refuse('LICENCE_TYPE');
  return { details: parsed.data, licence: { mediaType, content } };
}

export function apply(
  { db, clock }: Context,
  ownerId: string,
  { details, licence }: Upload,
): Promise<Merchant> {
  return db.transaction(async (transaction) => {
    const isLive = async (match: SQL): Promise<boolean> =>
      (await transaction.$count(merchants, and(match, ne(merchants.status, 'Rejected')))) > 0;
    // The owner's row is the lock: a double tap makes one application.
    const [owner] = await transaction
      .select()
      .from(users)
      .where(eq(users.id, ownerId))
      .for('no key update');
    if (await isLive(eq(merchants.ownerId, ownerId))) refuse('ALREADY_APPLIED');

    const createdAt = clock.now();
    let merchant: MerchantRow | undefined;
    // A conflict is either the registration number, or a random code that is taken.
    while (!merchant) {
      if (await isLive(eq(merchants.bizRegNo, details.bizRegNo))) refuse('BIZ_REG_NO_TAKEN');
      const merchantCode = merchantCodeFor(randomInt(10 ** (MERCHANT_CODE_LENGTH - 1)));
      [merchant] = await transaction
        .insert(merchants)
        .values({ ...details, id: newId(), ownerId, merchantCode, status: 'Pending', createdAt })
        .onConflictDoNothing()
        .returning();
    }
    const merchantId = merchant.id;
    await transaction.insert(licences).values({ merchantId, ...licence });
    await transaction.insert(employees).values({
      id: newId(),
      merchantId,
      userId: ownerId,
      phone: found(owner).phone,
      role: 'Owner',
      status: 'Active',
      createdAt,
    });
    return toMerchant(merchant);
  });
}
