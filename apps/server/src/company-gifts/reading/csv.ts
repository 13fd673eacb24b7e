import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { setImmediate as letOthersRun } from 'node:timers/promises';
import { readPhone } from '@voucher/core';
import { CsvError, parse } from 'csv-parse';
import iconv from 'iconv-lite';
import { chardet } from 'jschardet';
import { refuse } from '../../platform/refused';
import { HEADER_SEARCH_ROWS, addRow, type Sheet } from './sheet';

export const DELIMITERS = [',', '\t', ';', '|'];

const SLICE_BYTES = 16 * 1024;
const MAX_ROW_CHARACTERS = 64 * 1024;
const EXCEL_LAST_ROW = 1_048_576;

/** What Korean Excel saves. Among all encodings, a short list can pass for Chinese or Thai. */
const ENCODINGS = { includeEncodings: ['utf-8', 'utf-16', 'cp949'], noMatchEncoding: 'cp949' };

export function encodingOf(file: Buffer): string {
  return chardet.detect(file, ENCODINGS).encoding ?? refuse('LIST_UNREADABLE');
}

async function* slicesOf(file: Buffer): AsyncGenerator<Buffer> {
  for (let start = 0; start < file.length; start += SLICE_BYTES) {
    yield file.subarray(start, start + SLICE_BYTES);
    await letOthersRun();
  }
}

function holdsAnotherRow(cell: string, delimiter: string): boolean {
  return cell
    .split(/[\r\n]/)
    .slice(1)
    .map((line) => line.split(delimiter))
    .some((parts) => parts.length >= 3 && parts.some((part) => readPhone(part).phone));
}

/** With `topOnly`, reads just the rows where the header may be, and passes over what is malformed. */
export async function readCsv(
  file: Buffer,
  encoding: string,
  delimiter: string,
  topOnly = false,
): Promise<Sheet> {
  const sheet: Sheet = { name: '', rows: [] };
  let number = 0;
  const parser = parse({
    delimiter,
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_column_count: true,
    relax_quotes: true,
    ltrim: true,
    max_record_size: MAX_ROW_CHARACTERS,
    skip_records_with_error: topOnly,
    on_record: (cells: string[]) => {
      if (++number > EXCEL_LAST_ROW) refuse('LIST_TOO_LONG');
      // A stray mark is closed by the next one, with the rows between them inside one cell.
      if (!topOnly && cells.some((cell) => holdsAnotherRow(cell, delimiter)))
        refuse('LIST_OPEN_QUOTE', { row: number });
      if (!topOnly || sheet.rows.length < HEADER_SEARCH_ROWS) addRow(sheet, { number, cells });
      return null;
    },
  });

  try {
    await pipeline(
      Readable.from(slicesOf(topOnly ? file.subarray(0, SLICE_BYTES) : file)),
      iconv.decodeStream(encoding),
      parser.resume(),
    );
  } catch (error) {
    if (error instanceof CsvError) refuse('LIST_OPEN_QUOTE', { row: number + 1 });
    throw error;
  }
  return sheet;
}
