import { setImmediate as letOthersRun } from 'node:timers/promises';
import { MAX_LIST_ROWS } from '@voucher/core';
import { fileTypeFromBuffer } from 'file-type';
import { refuse } from '../../platform/refused';
import { DELIMITERS, encodingOf, readCsv } from './csv';
import { hasHeader, headerScore, readHeader } from './header';
import { markSharedNumbers, readRecipient, type Recipient } from './recipients';
import type { Sheet, SheetRow } from './sheet';
import { readXlsx } from './xlsx';

export interface RecipientList {
  recipients: Recipient[];
  ignoredColumns: string[];
}

const ROWS_A_TURN = 200;

/** `cfb` is an old .xls, or an .xlsx that is locked with a password. */
const OTHER_FORMATS = ['cfb', 'pdf', 'png', 'jpg', 'docx', 'ods', 'gz'];

function indexOfBest(sheets: Sheet[]): number {
  const scores = sheets.map(({ rows }) => headerScore(rows));
  return scores.indexOf(Math.max(...scores));
}

/** Goes by the content, since a file's name often lies. */
async function readRows(file: Buffer): Promise<SheetRow[]> {
  const { ext = 'text' } = (await fileTypeFromBuffer(file)) ?? {};
  if (OTHER_FORMATS.includes(ext)) refuse('LIST_UNREADABLE');

  if (['xlsx', 'xlsm', 'zip'].includes(ext)) {
    const sheets = await readXlsx(file);
    const [first, second] = sheets.filter(({ rows }) => hasHeader(rows));
    if (first && second) refuse('LIST_TWO_SHEETS', { first: first.name, second: second.name });
    return sheets[indexOfBest(sheets)]?.rows ?? [];
  }

  const encoding = encodingOf(file);
  // The delimiter is the one that yields the header. Counting would be misled by 50,000 and by titles.
  const tops = await Promise.all(
    DELIMITERS.map((delimiter) => readCsv(file, encoding, delimiter, true)),
  );
  return (await readCsv(file, encoding, DELIMITERS[indexOfBest(tops)]!)).rows;
}

/** Reads a CSV or XLSX list. A fault of one row is marked on it; a fault of the file is refused. */
export async function readList(file: Buffer): Promise<RecipientList> {
  const rows = await readRows(file);
  const header = readHeader(rows);

  const recipients: Recipient[] = [];
  for (const [index, row] of rows.entries()) {
    const recipient = row.number > header.number && readRecipient(row, header);
    if (recipient) recipients.push(recipient);
    if (index % ROWS_A_TURN === 0) await letOthersRun();
  }
  if (recipients.length === 0) refuse('LIST_EMPTY');
  if (recipients.length > MAX_LIST_ROWS) refuse('LIST_TOO_LONG');

  markSharedNumbers(recipients);
  return { recipients, ignoredColumns: header.ignoredColumns };
}
