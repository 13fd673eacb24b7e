import { DAY_MS, HOUR_MS, MAX_LIST_BYTES, later, nameKey, tidyName } from '@voucher/core';
import { and, eq, inArray, lte } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import pLimit from 'p-limit';
import type { Context } from '../platform/context';
import { newId } from '../platform/ids';
import type { Job } from '../platform/jobs';
import { refuse, refuseField } from '../platform/refused';
import { readCompany } from './companies';
import { loadList } from './lists';
import { review } from './occasions';
import { readList } from './reading/read-list';
import { giftListRows, giftLists } from './tables';

const ROWS_AN_INSERT = 500;
const DRAFT_LIFE_MS = 7 * DAY_MS;
const FORM_OVERHEAD_BYTES = 4096;

/** One list at a time, which bounds the memory and the processor time that uploads can take. */
const inTurn = pLimit(1);

async function receiveFile(
  request: FastifyRequest,
): Promise<{ fileName: string; content: Buffer }> {
  if (Number(request.headers['content-length']) > MAX_LIST_BYTES + FORM_OVERHEAD_BYTES)
    refuse('LIST_TOO_LARGE');
  const part = await request.file({
    limits: { fileSize: MAX_LIST_BYTES },
    throwFileSizeLimit: false,
  });
  if (!part) refuseField('file', 'Expected a CSV or XLSX file');
  const content = await part.toBuffer();
  if (part.file.truncated) refuse('LIST_TOO_LARGE');
  return {
    fileName:
      tidyName(part.filename ?? '')
        .replace(/\p{C}/gu, '')
        .slice(0, 200) || 'list',
    content,
  };
}

/** Stores an uploaded list, and gives its id. */
export async function addDraft(
  context: Context,
  request: FastifyRequest,
  companyId: string,
  occasion: string,
): Promise<string> {
  const { db, clock, runner } = context;
  await readCompany(db, companyId);
  const { fileName, content } = await receiveFile(request);
  const { recipients, ignoredColumns } = await inTurn(readList, content);

  const listId = newId();
  const [list] = await db
    .insert(giftLists)
    .values({
      id: listId,
      companyId,
      occasion,
      occasionKey: nameKey(occasion),
      fileName,
      ignoredColumns,
      status: 'Reading',
      createdAt: clock.now(),
    })
    .returning();
  // Each part commits by itself, so that a long list never keeps a connection from payments.
  for (let start = 0; start < recipients.length; start += ROWS_AN_INSERT) {
    await runner.run({
      lane: 'giftListRows',
      wallets: [],
      load: async () => recipients.slice(start, start + ROWS_AN_INSERT),
      decide(books, part) {
        for (const recipient of part)
          books.insert(giftListRows, { ...recipient, listId, giftId: newId() });
      },
    });
  }
  await review(db, list!);
  return listId;
}

export async function discardDraft({ db }: Context, id: string): Promise<void> {
  const { rowCount } = await db
    .delete(giftLists)
    .where(and(eq(giftLists.id, id), eq(giftLists.status, 'Draft')));
  if (rowCount === 0 && (await loadList(db, id))) refuse('LIST_ALREADY_SENT');
}

/** Names and numbers that were never used are not kept. This also clears an upload that a crash cut short. */
export const forgetOldDrafts: Job = {
  name: 'forget old gift list drafts',
  everyMs: HOUR_MS,
  async run({ db, clock }) {
    await db
      .delete(giftLists)
      .where(
        and(
          inArray(giftLists.status, ['Reading', 'Draft']),
          lte(giftLists.createdAt, later(clock.now(), -DRAFT_LIFE_MS)),
        ),
      );
    return false;
  },
};
